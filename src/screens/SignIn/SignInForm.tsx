import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmailField, FieldMessage, PasswordField } from '../../components';
import { useSignIn } from '../../libs/hooks/useAuth';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useSessionState } from '../../libs/hooks/useSession';
import { spacing } from '../../libs/theme';
import { createSignInSchema } from '../../libs/utils/authSchemas';
import { SignInShortcuts } from './SignInShortcuts';

export function SignInForm() {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage('auth');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const session = useSessionState();
  const signIn = useSignIn();
  const expiredEmail = session.status === 'signedOut' ? session.expiredEmail : undefined;
  const { control, getValues, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });

  const canSubmit = !isOffline && !signIn.isPending;
  const submitForm = handleSubmit(credentials => canSubmit && signIn.mutate(credentials));

  return (
    <View style={styles.form}>
      <EmailField
        control={control}
        name="email"
        hideLabel
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        hideLabel
        onSubmitEditing={() => submitForm()}
      />
      {signIn.isError && <FieldMessage tone="danger" message={getErrorMessage(signIn.error)} />}
      {signIn.isIdle && expiredEmail !== undefined && (
        <FieldMessage tone="danger" message={t('errors.session_expired')} />
      )}
      <Button
        label={signIn.isError ? t('common:actions.retry') : t('signIn.submit')}
        pending={signIn.isPending}
        disabled={isOffline}
        onPress={() => submitForm()}
      />
      <Button
        label={t('createAccount.title')}
        variant="outline"
        onPress={() => navigation.navigate('CreateAccount', { email: getValues('email') })}
      />
      <View>
        <Button
          label={t('signIn.forgotPassword')}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        />
        <SignInShortcuts
          disabled={!canSubmit}
          onSelect={({ email, password }) => {
            reset({ email, password });
            submitForm();
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 10, marginTop: spacing.xs },
});
