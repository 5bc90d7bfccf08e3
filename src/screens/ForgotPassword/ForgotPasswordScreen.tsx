import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmailField,
  EmptyState,
  FieldMessage,
  Header,
  Screen,
  Text,
} from '../../components';
import { useRequestPasswordReset } from '../../libs/hooks/useAuth';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { spacing } from '../../libs/theme';
import { createPasswordResetSchema } from '../../libs/utils/authSchemas';
import type { ScreenProps } from '../../navigation/routes';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage('auth');
  const isOffline = useIsOffline();
  const requestReset = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPasswordResetSchema(t)),
    defaultValues: { email: route.params?.email ?? '' },
  });

  const canSubmit = !isOffline && !requestReset.isPending;
  const submitForm = handleSubmit(({ email }) => canSubmit && requestReset.mutate(email));

  if (requestReset.isSuccess) {
    return (
      <Screen header={<Header />} scrollable>
        <EmptyState
          icons={['key-outline', 'mail', 'checkmark']}
          title={t('forgotPassword.sentTitle')}
          message={t('forgotPassword.sentMessage', { email: requestReset.variables })}
          action={{ label: t('forgotPassword.backToSignIn'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<Header />} scrollable contentStyle={styles.content}>
      <Text variant="display" role="heading">
        {t('forgotPassword.title')}
      </Text>
      <Text variant="callout" color="textSecondary">
        {t('forgotPassword.message')}
      </Text>
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      {requestReset.isError && (
        <FieldMessage tone="danger" message={getErrorMessage(requestReset.error)} />
      )}
      <Button
        label={requestReset.isError ? t('common:actions.retry') : t('forgotPassword.submit')}
        pending={requestReset.isPending}
        disabled={isOffline}
        onPress={() => submitForm()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
