import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useErrorMessage } from '../libs/hooks/useErrorMessage';
import { useIsOffline } from '../libs/hooks/useIsOffline';
import { spacing } from '../libs/theme';
import { Button } from './Button';
import { FormTextField } from './FormTextField';

const MAX_NAME_LENGTH = 60;

type CollectionNameFormProps = {
  initialName?: string;
  submitLabel: string;
  /** A rejection is shown under the field, which keeps its text. */
  onSubmit: (name: string) => Promise<void>;
};

export function CollectionNameForm({
  initialName = '',
  submitLabel,
  onSubmit,
}: CollectionNameFormProps) {
  const { t } = useTranslation('collections');
  const getErrorMessage = useErrorMessage('collections');
  const isOffline = useIsOffline();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ name: z.string().trim().min(1, t('name.required')) })),
    defaultValues: { name: initialName },
  });

  const submitName = handleSubmit(({ name }) =>
    onSubmit(name).catch((error: unknown) => setError('name', { message: getErrorMessage(error) })),
  );

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="name"
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={isOffline || formState.isSubmitting ? undefined : submitName}
      />
      <Button
        label={submitLabel}
        pending={formState.isSubmitting}
        disabled={isOffline}
        onPress={submitName}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
