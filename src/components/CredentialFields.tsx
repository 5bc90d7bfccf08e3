import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from './FormTextField';
import { IconButton } from './IconButton';

type CredentialFieldProps<Values extends FieldValues> = Omit<
  Parameters<typeof FormTextField<Values, Values>>[0],
  'label'
>;

export function EmailField<Values extends FieldValues>(props: CredentialFieldProps<Values>) {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a username field.
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: CredentialFieldProps<Values>) {
  const { t } = useTranslation('auth');
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormTextField
      label={t('fields.password')}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
