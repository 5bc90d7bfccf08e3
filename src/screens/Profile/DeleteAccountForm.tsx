import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldMessage, Icon, PasswordField, Text } from '../../components';
import { useDeleteAccount } from '../../libs/hooks/useAccount';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { createStyles, radii, spacing } from '../../libs/theme';
import { createAccountDeletionSchema } from '../../libs/utils/authSchemas';

export function DeleteAccountForm() {
  const { t } = useTranslation('profile');
  const { t: translateAuth } = useTranslation('auth');
  const styles = useStyles();
  const getErrorMessage = useErrorMessage('profile');
  const isOffline = useIsOffline();
  const deleteAccount = useDeleteAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createAccountDeletionSchema(translateAuth)),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(({ password }) => deleteAccount.mutate(password));

  return (
    <View style={styles.form}>
      <Text color="textSecondary">{t('deletion.message')}</Text>
      <View style={styles.warning}>
        <Icon name="card-outline" size={20} color="accentText" />
        <Text variant="metadata" style={styles.warningText}>
          {t('deletion.subscription')}
        </Text>
      </View>
      {/* The return key only closes the keyboard; deleting takes a deliberate tap. */}
      <PasswordField control={control} name="password" returnKeyType="done" />
      {deleteAccount.isError && (
        <FieldMessage tone="danger" message={getErrorMessage(deleteAccount.error)} />
      )}
      <Button
        label={t('deletion.confirm')}
        variant="danger"
        pending={deleteAccount.isPending}
        disabled={isOffline}
        onPress={() => submitForm()}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  form: { gap: spacing.lg },
  warning: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentSurface,
  },
  warningText: { flex: 1 },
}));
