import type { components, operations } from './schema.gen';

/** The schemas of server/openapi.yaml, by name. */
export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Session = Schemas['Session'];

/** The JSON request body of an operation, by its `operationId`. */
export type RequestBody<OperationId extends keyof operations> = operations[OperationId] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;
