import { useMutation } from '@tanstack/react-query';
import { requestPasswordReset, type Credentials } from '../../api';
import { useLanguage } from '../../locales';
import { useSession } from './useSession';

export function useSignIn() {
  const session = useSession();
  return useMutation({ mutationFn: (credentials: Credentials) => session.signIn(credentials) });
}

export function useSignUp() {
  const session = useSession();
  const locale = useLanguage();
  return useMutation({
    mutationFn: (credentials: Credentials) => session.signUp({ ...credentials, locale }),
  });
}

export function useRequestPasswordReset() {
  return useMutation({ mutationFn: (email: string) => requestPasswordReset({ body: { email } }) });
}
