import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_SEARCH_LENGTH = 100;

type SearchFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ value, onChangeText, style }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('actions.search')}
      hideLabel
      role="searchbox"
      icon="search"
      size="small"
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={style}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('actions.clear')}
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
