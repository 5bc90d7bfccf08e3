import { isAxiosError } from 'axios';

/**
 * A failed request. `code` is the server's error code, or one of `network_error`, `timeout` and
 * `unknown` when the response has none. `status` is null when no response arrived.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

interface ErrorBody {
  code?: string;
  message?: string;
}

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<ErrorBody | null>(error)) {
    return error;
  }
  if (!error.response) {
    const isTimeout = TIMEOUT_CODES.includes(error.code ?? '');
    return new ApiError(isTimeout ? 'timeout' : 'network_error', null, error.message);
  }
  const { data, status } = error.response;
  return new ApiError(data?.code ?? 'unknown', status, data?.message ?? error.message);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
