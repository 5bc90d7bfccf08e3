import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmailField,
  FieldMessage,
  Header,
  PasswordField,
  Screen,
  Text,
} from '../../components';
import { useSignUp } from '../../libs/hooks/useAuth';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { spacing } from '../../libs/theme';
import { createSignUpSchema, MIN_PASSWORD_LENGTH } from '../../libs/utils/authSchemas';
import type { ScreenProps } from '../../navigation/routes';
import { Benefits } from './Benefits';

export function CreateAccountScreen({ route }: ScreenProps<'CreateAccount'>) {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage('auth');
  const isOffline = useIsOffline();
  const signUp = useSignUp();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createSignUpSchema(t)),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });

  const canSubmit = !isOffline && !signUp.isPending;
  const submitForm = handleSubmit(credentials => canSubmit && signUp.mutate(credentials));

  return (
    <Screen header={<Header />} scrollable contentStyle={styles.content}>
      <Text variant="display" role="heading">
        {t('createAccount.title')}
      </Text>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="new-password"
        hint={t('createAccount.passwordHint', { min: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={() => submitForm()}
      />
      {signUp.isError && <FieldMessage tone="danger" message={getErrorMessage(signUp.error)} />}
      <Button
        label={signUp.isError ? t('common:actions.retry') : t('createAccount.title')}
        pending={signUp.isPending}
        disabled={isOffline}
        onPress={() => submitForm()}
      />
      <Benefits />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
