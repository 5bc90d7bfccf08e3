import { ToastProvider } from '../components';
import { useSessionState } from '../libs/hooks/useSession';
import { SignedOutCacheProvider, UserCacheProvider } from '../services/cacheProviders';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Signing in or out replaces the whole tree, so no query, toast or screen outlives its user. */
export function RootNavigator() {
  const session = useSessionState();

  switch (session.status) {
    case 'restoring':
      return null;
    case 'signedOut':
      return (
        <SignedOutCacheProvider>
          <ToastProvider>
            <SignedOutNavigator />
          </ToastProvider>
        </SignedOutCacheProvider>
      );
    case 'signedIn':
      return (
        <UserCacheProvider email={session.email}>
          <ToastProvider>
            <SignedInNavigator />
          </ToastProvider>
        </UserCacheProvider>
      );
  }
}
