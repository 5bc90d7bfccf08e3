import type {
  CreateAccountData,
  CreateSessionData,
  RefreshSessionData,
  RequestPasswordResetData,
  RevokeSessionData,
  SessionTokens,
} from '../../src/api';
import { buildAccount, createId } from '../factories';
import { defineRoute, HttpError, type Route } from './route';

export interface AuthState {
  password: string;
  /** Set to null to expire the token that the app holds. */
  accessToken: string | null;
  /** The current token and its predecessor. Empty the list to revoke the session. */
  refreshTokens: string[];
}

export function createAuthState(): AuthState {
  return { password: 'correct horse', accessToken: null, refreshTokens: [] };
}

export function issueTokens(state: AuthState, previousRefreshToken?: string): SessionTokens {
  const accessToken = createId('access');
  const refreshToken = previousRefreshToken ? `${previousRefreshToken}+` : createId('refresh');
  state.accessToken = accessToken;
  state.refreshTokens = previousRefreshToken
    ? [refreshToken, previousRefreshToken]
    : [refreshToken];
  return { accessToken, refreshToken };
}

export const authRoutes: Route[] = [
  defineRoute<CreateAccountData, SessionTokens>('POST', '/auth/account', ({ body, state }) => {
    const email = body.email.toLowerCase();
    if (email === state.account.email) {
      throw new HttpError(409, 'email_taken');
    }
    state.account = buildAccount({ id: createId('account'), email, locale: body.locale ?? 'en' });
    state.password = body.password;
    return issueTokens(state);
  }),

  defineRoute<CreateSessionData, SessionTokens>('POST', '/auth/session', ({ body, state }) => {
    if (body.email.toLowerCase() !== state.account.email || body.password !== state.password) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return issueTokens(state);
  }),

  defineRoute<RefreshSessionData, SessionTokens>('POST', '/auth/refresh', ({ body, state }) => {
    if (!state.refreshTokens.includes(body.refreshToken)) {
      throw new HttpError(401, 'session_expired');
    }
    return issueTokens(state, body.refreshToken);
  }),

  defineRoute<RevokeSessionData, void>('POST', '/auth/sign-out', ({ body, state }) => {
    if (state.refreshTokens.includes(body.refreshToken)) {
      state.accessToken = null;
      state.refreshTokens = [];
    }
  }),

  defineRoute<RequestPasswordResetData, void>('POST', '/auth/password-reset', () => {}),
];
