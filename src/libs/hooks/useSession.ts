import { createContext, useContext, useSyncExternalStore } from 'react';
import type { SessionService, SessionState } from '../../services/session.service';

export const SessionContext = createContext<SessionService | null>(null);

export function useSession(): SessionService {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionContext provider');
  }
  return session;
}

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.getState);
}
