import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { Icon } from '../Icon';
import { OptionSheet } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const CURRENCIES = ['PLN', 'UAH', 'EUR', 'USD', 'GBP', 'CHF', 'CZK', 'SEK', 'NOK', 'DKK'] as const;

type CurrencySelectProps = {
  value: string | null;
  onChange: (currency: string) => void;
  isInvalid: boolean;
};

export function CurrencySelect({ value, onChange, isInvalid }: CurrencySelectProps) {
  const { t } = useTranslation('addItem');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  // A page can state a currency outside the list, and the user must be able to return to it.
  const [initialValue] = useState(value);

  const choices: { code: string; name?: string }[] = CURRENCIES.map(code => ({
    code,
    name: t(`currencies.${code}`),
  }));
  if (initialValue && !choices.some(({ code }) => code === initialValue)) {
    choices.unshift({ code: initialValue });
  }

  return (
    <>
      <Touchable
        aria-label={value ? `${t('fields.currency')}: ${value}` : t('fields.currency')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.select, isInvalid && styles.invalidSelect]}
      >
        <Text variant="callout" color={value ? 'text' : 'textSecondary'}>
          {value ?? t('fields.currency')}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={t('fields.currency')}
        onClose={() => setIsOpen(false)}
        options={choices.map(({ code, name }) => ({
          label: name ? `${code} · ${name}` : code,
          selected: code === value,
          onSelect: () => onChange(code),
        }))}
      />
    </>
  );
}

const useStyles = createStyles(colors => ({
  select: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  invalidSelect: { borderColor: colors.danger },
}));
