import { AxiosError } from 'axios';

import type { Schemas } from './types';

export type ApiErrorKind = 'network' | 'timeout' | 'http';

/** The only error with which an API call rejects. `status`, `code` and `fields` are set for kind `http`. */
export class ApiError extends Error {
  readonly status?: number;
  readonly code?: string;
  readonly fields?: Record<string, string>;

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    details: Pick<ApiError, 'status' | 'code' | 'fields'> = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = details.status;
    this.code = details.code;
    this.fields = details.fields;
  }
}

export function toApiError(error: AxiosError<Partial<Schemas['Error']> | null>): ApiError {
  if (error.response) {
    // A proxy can answer with HTML or an empty body, so no property of `data` is guaranteed.
    const { status, data } = error.response;
    return new ApiError('http', data?.message ?? error.message, {
      status,
      code: data?.code,
      fields: data?.fields,
    });
  }
  return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network', error.message);
}
