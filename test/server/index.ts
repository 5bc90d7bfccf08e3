import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { HttpError, type HttpMethod, type Route } from './route';
import { createServerState, routes } from './state';

interface RecordedRequest {
  method: string;
  /** The route template, such as `/items/{item_id}`. */
  url: string;
  path: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
  authorization: string | undefined;
}

/** `lost_response` applies the request and then fails as `network_error` does. */
type Failure = { status: number; code: string } | 'network_error' | 'timeout' | 'lost_response';

const INTERNAL_ERROR: Failure = { status: 500, code: 'internal_error' };

function matchPath(template: string, pathname: string): Record<string, string> | null {
  const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(pathname);
  return match && { ...match.groups };
}

function parseRequest(config: InternalAxiosRequestConfig): [Route | undefined, RecordedRequest] {
  const { pathname, searchParams } = new URL(config.url ?? '');
  const method = config.method?.toUpperCase() ?? 'GET';
  const route = routes.find(({ method: routeMethod, url }) => {
    return routeMethod === method && matchPath(url, pathname);
  });
  const url = route?.url ?? pathname;
  const request = {
    method,
    url,
    path: matchPath(url, pathname) ?? {},
    query: Object.fromEntries(searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.get('Authorization')?.toString(),
  };
  return [route, request];
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  // The JSON round trip keeps the app from sharing objects with the server's state.
  const data = body === undefined ? '' : JSON.stringify(body);
  return { config, status, statusText: '', headers: {}, data };
}

function createAxiosError(config: InternalAxiosRequestConfig, failure: Failure): AxiosError {
  if (typeof failure === 'string') {
    const code = failure === 'timeout' ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK;
    return new AxiosError(failure, code, config);
  }
  const { status, code } = failure;
  const response = createResponse(config, status, { code, message: code });
  return new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** The API of a single user, in memory, behind an axios adapter. */
export class InMemoryServer {
  readonly state = createServerState();
  readonly requests: RecordedRequest[] = [];
  private readonly failures = new Map<string, Failure>();
  private readonly delays = new Map<string, Promise<void>>();

  /** Fails every request to the route until the returned function is called. */
  fail(method: HttpMethod, url: string, failure: Failure = INTERNAL_ERROR): () => void {
    this.failures.set(`${method} ${url}`, failure);
    return () => this.failures.delete(`${method} ${url}`);
  }

  /** Delays every request to the route until the returned function is called. */
  delay(method: HttpMethod, url: string): () => void {
    let resume = () => {};
    this.delays.set(`${method} ${url}`, new Promise(resolve => (resume = resolve)));
    return resume;
  }

  getRequests(method: HttpMethod, url: string): RecordedRequest[] {
    return this.requests.filter(request => request.method === method && request.url === url);
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const [route, request] = parseRequest(config);
    const routeKey = `${request.method} ${request.url}`;
    this.requests.push(request);
    await this.delays.get(routeKey);

    const failure = this.failures.get(routeKey);
    if (failure === 'lost_response') {
      this.respond(config, route, request);
    }
    if (failure) {
      throw createAxiosError(config, failure);
    }
    return this.respond(config, route, request);
  };

  private respond(
    config: InternalAxiosRequestConfig,
    route: Route | undefined,
    request: RecordedRequest,
  ): AxiosResponse {
    if (!route) {
      throw createAxiosError(config, { status: 501, code: 'route_not_implemented' });
    }
    if (request.authorization && request.authorization !== `Bearer ${this.state.accessToken}`) {
      throw createAxiosError(config, { status: 401, code: 'unauthorized' });
    }
    try {
      let status = 200;
      const setStatus = (value: number) => (status = value);
      const body = route.handle({ ...request, state: this.state, setStatus });
      return createResponse(config, status, body);
    } catch (error) {
      throw error instanceof HttpError ? createAxiosError(config, error) : error;
    }
  }
}
