import type { ServerState } from './state';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** The shape of the generated `<Operation>Data` types. */
interface OperationData {
  url: string;
  body?: unknown;
  path?: unknown;
  query?: unknown;
}

export interface RouteRequest<Data extends OperationData = OperationData> {
  body: Data['body'];
  path: Data['path'];
  /** Values arrive as strings, whatever their declared type. */
  query: Partial<Record<keyof NonNullable<Data['query']>, string>>;
  state: ServerState;
  /** Overrides the default status, 200. */
  setStatus(status: number): void;
}

export interface Route {
  method: HttpMethod;
  url: string;
  handle(request: RouteRequest): unknown;
}

/** Thrown by a handler to answer with the API's error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`${status} ${code}`);
  }
}

export function defineRoute<Data extends OperationData, Response>(
  method: HttpMethod,
  url: Data['url'],
  handle: (request: RouteRequest<Data>) => Response,
): Route {
  return { method, url, handle };
}

export function findOrThrow<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) {
    throw new HttpError(404, 'not_found');
  }
  return row;
}
