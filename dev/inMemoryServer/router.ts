import { AxiosError, CanceledError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { Schemas } from '@/lib/api/types';

export interface RouteRequest<Body = unknown> {
  body: Body;
  /** The values of the pattern's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string | number | undefined>;
  token: string | null;
}

export interface RouteResponse {
  status: number;
  body?: unknown;
}

/** Throw an `HttpError` for an error response, or an `AxiosError` for a timeout or a lost connection. */
export type RouteHandler<Body = never> = (
  request: RouteRequest<Body>,
) => RouteResponse | Promise<RouteResponse>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message = code,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  toBody(): Schemas['Error'] {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Dispatches axios requests to handlers. Bodies pass through JSON in both directions, as on a real connection. */
export class Router {
  /** Every request received, oldest first. */
  readonly requests: { route: string; body: unknown }[] = [];
  private readonly routes: { matcher: RegExp; handler: RouteHandler }[] = [];
  private readonly responseInterceptors = new Map<string, () => void | Promise<void>>();

  /** `pattern` is a method and a path, such as `GET /campaigns/:id`. A later route replaces an earlier one. */
  addRoute<Body = never>(pattern: string, handler: RouteHandler<Body>): () => void {
    const route = { matcher: new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`), handler };
    this.routes.unshift(route);
    return () => void this.routes.splice(this.routes.indexOf(route), 1);
  }

  /** Runs `interceptor` once, between the next handling of `route` and its response, to delay or drop it. */
  interceptNextResponse(route: string, interceptor: () => void | Promise<void>): void {
    this.responseInterceptors.set(route, interceptor);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (config.signal?.aborted) throw new CanceledError(undefined, config);
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const interceptor = this.responseInterceptors.get(route);
    this.responseInterceptors.delete(route);
    const { status, body } = await this.dispatch(route, config);
    await interceptor?.();
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) ?? '' };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(`Request failed with status code ${status}`, undefined, config, undefined, response);
  };

  private async dispatch(route: string, config: InternalAxiosRequestConfig): Promise<RouteResponse> {
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    const token = /^Bearer (.+)$/.exec(String(config.headers.get('Authorization')))?.[1] ?? null;
    this.requests.push({ route, body });
    try {
      const match = this.routes.find(({ matcher }) => matcher.test(route));
      if (!match) throw new HttpError(404, 'not_found', `No route matches ${route}`);
      const params = { ...match.matcher.exec(route)?.groups };
      return await match.handler({ body: body as never, params, query: config.params ?? {}, token });
    } catch (error) {
      if (error instanceof HttpError) return { status: error.status, body: error.toBody() };
      throw error;
    }
  }
}
