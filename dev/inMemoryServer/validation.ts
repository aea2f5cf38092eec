/** Validates requests against server/openapi.yaml, so that the field rules are not written a second time. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse as parseYaml } from 'yaml';

import type { Schemas } from '@/lib/api/types';
import { isValidDate } from '@/lib/domain/fieldSchemas';
import type { Entity } from '@/lib/domain/records';

import { HttpError } from './router';

const document: { components: { schemas: Record<string, { properties?: object }> } } = parseYaml(
  readFileSync(join(__dirname, '../../server/openapi.yaml'), 'utf8'),
);

const ajv = new Ajv({ strict: false, allErrors: true, validateSchema: false });
addFormats(ajv);
ajv.addFormat('date', isValidDate);
ajv.addSchema({ components: document.components }, 'openapi');

function findSchemaErrors(schemaName: string, value: unknown): Record<string, string> {
  if (ajv.validate(`openapi#/components/schemas/${schemaName}`, value)) return {};
  return Object.fromEntries(
    (ajv.errors ?? []).map(({ instancePath, params, keyword, message }) => [
      instancePath.split('/')[1] ?? params.missingProperty ?? 'body',
      message ?? keyword,
    ]),
  );
}

function createValidationError(fieldErrors: Record<string, string>): HttpError | undefined {
  const names = Object.keys(fieldErrors);
  if (names.length === 0) return undefined;
  return new HttpError(400, 'invalid_request', `Invalid fields: ${names.join(', ')}`, fieldErrors);
}

/** Throws a 400 unless `body` matches the named schema. */
export function assertMatchesSchema(schemaName: keyof Schemas, body: unknown): void {
  const error = createValidationError(findSchemaErrors(schemaName, body));
  if (error) throw error;
}

export function findFieldError(entity: Entity, fields: Record<string, unknown>): HttpError | undefined {
  const schemaName = `${entity.charAt(0).toUpperCase()}${entity.slice(1)}Fields`;
  const knownFields = document.components.schemas[schemaName]?.properties ?? {};
  const fieldErrors = findSchemaErrors(schemaName, fields);
  for (const [name, value] of Object.entries(fields)) {
    if (!(name in knownFields)) fieldErrors[name] = 'is not a known field';
    if ([value].flat().some((item) => String(item).includes('\0')))
      fieldErrors[name] = 'must not contain NUL';
  }
  return createValidationError(fieldErrors);
}
