import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createAccount,
  createSession,
  refreshSession,
  revokeSession,
  type AccountCreation,
  type Credentials,
  type SessionTokens,
} from '../api';
import { ApiError, hasErrorStatus } from './apiError';
import type { TokenStorage, Unsubscribe } from './platform';
import { SESSION_KEY } from './storageKeys';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedIn'; email: string }
  | { status: 'signedOut'; expiredEmail?: string };

export interface StoredSession {
  email: string;
  accessToken: string;
}

interface ActiveSession extends StoredSession {
  refreshToken: string;
  previousAccessToken?: string;
  pendingRefresh?: Promise<string>;
}

function createEndedSessionError(): ApiError {
  return new ApiError('session_expired', 401, 'The session of this request has ended');
}

/** Owns the tokens and the signed-in state. */
export class SessionService {
  private state: SessionState = { status: 'restoring' };
  private session: ActiveSession | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly tokenStorage: TokenStorage) {}

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getAccessToken(): string | null {
    return this.session?.accessToken ?? null;
  }

  /** Reads local storage only, so that it also succeeds offline. */
  async restore(): Promise<void> {
    // Unreadable storage, such as a keystore that a backup did not restore, means signed out.
    this.session = await this.readSession().catch(() => null);
    this.setState(
      this.session ? { status: 'signedIn', email: this.session.email } : { status: 'signedOut' },
    );
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { data } = await createSession({ body: credentials });
    await this.start(credentials.email, data);
  }

  async signUp(account: AccountCreation): Promise<void> {
    const { data } = await createAccount({ body: account });
    await this.start(account.email, data);
  }

  async signOut(): Promise<void> {
    const refreshToken = this.session?.refreshToken;
    await this.end({ status: 'signedOut' });
    if (refreshToken) {
      // The only copy of the token is already deleted, so a failed revocation needs no retry.
      await revokeSession({ body: { refreshToken } }).catch(() => {});
    }
  }

  async expire(): Promise<void> {
    if (this.session) {
      await this.end({ status: 'signedOut', expiredEmail: this.session.email });
    }
  }

  /** Returns the successor of `rejectedToken`. Concurrent callers share one refresh request. */
  async renewAccessToken(rejectedToken: string): Promise<string> {
    const session = this.session;
    if (session?.accessToken === rejectedToken) {
      session.pendingRefresh ??= this.refresh(session).finally(() => {
        session.pendingRefresh = undefined;
      });
      return session.pendingRefresh;
    }
    if (session?.previousAccessToken === rejectedToken) {
      return session.accessToken;
    }
    throw createEndedSessionError();
  }

  /** Only a 401 ends the session. After any other failure the same refresh token works again. */
  private async refresh(session: ActiveSession): Promise<string> {
    try {
      const { data } = await refreshSession({ body: { refreshToken: session.refreshToken } });
      if (this.session !== session) {
        throw createEndedSessionError();
      }
      Object.assign(session, data, { previousAccessToken: session.accessToken });
      await this.writeSession(session);
      return session.accessToken;
    } catch (error) {
      if (hasErrorStatus(error, 401) && this.session === session) {
        await this.expire();
      }
      throw error;
    }
  }

  private async start(email: string, tokens: SessionTokens): Promise<void> {
    const session = { email: email.toLowerCase(), ...tokens };
    await this.writeSession(session);
    this.session = session;
    this.setState({ status: 'signedIn', email: session.email });
  }

  private async end(state: SessionState): Promise<void> {
    this.session = null;
    this.setState(state);
    await Promise.all([this.tokenStorage.clear(), AsyncStorage.removeItem(SESSION_KEY)]);
  }

  /** Requires both parts, because the iOS keychain outlives an uninstall. */
  private async readSession(): Promise<ActiveSession | null> {
    const [json, refreshToken] = await Promise.all([
      AsyncStorage.getItem(SESSION_KEY),
      this.tokenStorage.read(),
    ]);
    return json && refreshToken ? { ...(JSON.parse(json) as StoredSession), refreshToken } : null;
  }

  private async writeSession({ email, accessToken, refreshToken }: ActiveSession): Promise<void> {
    const storedSession: StoredSession = { email, accessToken };
    await Promise.all([
      this.tokenStorage.write(refreshToken),
      AsyncStorage.setItem(SESSION_KEY, JSON.stringify(storedSession)),
    ]);
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
