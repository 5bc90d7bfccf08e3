import axios, { isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { client } from '../api/client.gen';
import { convertToApiError } from './apiError';
import type { SessionService } from './session.service';

const REQUEST_TIMEOUT_MS = 15_000;
const BEARER_PREFIX = 'Bearer ';

/** Returns null for a route without authentication, where 401 means wrong credentials. */
function getRejectedAccessToken(error: unknown): string | null {
  if (!isAxiosError(error) || error.response?.status !== 401) {
    return null;
  }
  const authorization = error.config?.headers.get('Authorization');
  return typeof authorization === 'string' ? authorization.slice(BEARER_PREFIX.length) : null;
}

/** Repeats a request once with a renewed access token. A second 401 ends the session. */
async function retryUnauthorized(error: unknown, session: SessionService): Promise<AxiosResponse> {
  const rejectedToken = getRejectedAccessToken(error);
  if (rejectedToken === null || !isAxiosError(error) || !error.config) {
    throw error;
  }
  const accessToken = await session.renewAccessToken(rejectedToken);
  error.config.headers.set('Authorization', BEARER_PREFIX + accessToken);
  try {
    // The default instance has no interceptors, so the retry cannot trigger another refresh.
    return await axios.request(error.config);
  } catch (retryError) {
    if (getRejectedAccessToken(retryError) && accessToken === session.getAccessToken()) {
      await session.expire();
    }
    throw retryError;
  }
}

function createAxiosInstance(session: SessionService): AxiosInstance {
  const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS });
  instance.interceptors.response.use(null, error => retryUnauthorized(error, session));
  instance.interceptors.response.use(null, error => Promise.reject(convertToApiError(error)));
  return instance;
}

/** Configures the generated API client. Only routes that require it receive the access token. */
export function configureHttpClient(apiUrl: string, session: SessionService): void {
  client.setConfig({
    axios: createAxiosInstance(session),
    baseURL: apiUrl,
    auth: () => session.getAccessToken() ?? undefined,
  });
}
