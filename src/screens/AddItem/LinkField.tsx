import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon, TextField } from '../../components';
import { useTheme } from '../../libs/theme';

const HOST_WITH_PATH = /\.[\w:-]+\/\S/;

type LinkFieldProps = {
  value: string;
  isReading: boolean;
  isRead: boolean;
  error?: string;
  onChangeText: (text: string) => void;
  /** Called for the return key and for pasted text. */
  onSubmit: (text: string) => void;
};

/** A keystroke changes the length by one character; a pasted link changes it by more. */
function isPastedLink(previousText: string, text: string): boolean {
  const isKeystroke = Math.abs(text.length - previousText.length) === 1;
  return !isKeystroke && !previousText.startsWith(text) && HOST_WITH_PATH.test(text);
}

export function LinkField({
  value,
  isReading,
  isRead,
  error,
  onChangeText,
  onSubmit,
}: LinkFieldProps) {
  const { t } = useTranslation('addItem');
  const { colors } = useTheme();
  const statusIndicator = isReading ? (
    <ActivityIndicator aria-hidden color={colors.textSecondary} />
  ) : (
    isRead && <Icon name="checkmark-circle" size={20} color="success" />
  );

  return (
    <TextField
      label={t('link.label')}
      hideLabel
      icon="link"
      value={value}
      error={error}
      trailing={statusIndicator}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      selectTextOnFocus
      onChangeText={text => (isPastedLink(value, text) ? onSubmit(text) : onChangeText(text))}
      onSubmitEditing={() => onSubmit(value)}
    />
  );
}
