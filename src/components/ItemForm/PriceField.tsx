import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../libs/theme';
import { FieldMessage } from '../FieldMessage';
import { FormTextField } from '../FormTextField';
import { Text } from '../Text';
import { CurrencySelect } from './CurrencySelect';
import type { ItemFormControl } from './itemFormSchema';

type PriceFieldProps = {
  control: ItemFormControl;
  name: 'price' | 'targetPrice';
  label: string;
  /** Shows this currency as text instead of offering a choice. */
  fixedCurrency?: string | null;
  /** A `FieldMessage` below the field. */
  children?: ReactNode;
};

export function PriceField({ control, name, label, fixedCurrency, children }: PriceFieldProps) {
  const { t } = useTranslation('addItem');
  const { field: currency, fieldState } = useController({ control, name: 'currency' });
  const canChooseCurrency = fixedCurrency === undefined;

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View style={styles.row}>
        <FormTextField
          control={control}
          name={name}
          label={label}
          hideLabel
          placeholder={t('fields.optional')}
          inputMode="decimal"
          returnKeyType="done"
          unit={fixedCurrency}
          style={styles.amount}
        />
        {canChooseCurrency && (
          <CurrencySelect
            value={currency.value}
            onChange={currency.onChange}
            isInvalid={fieldState.invalid}
          />
        )}
      </View>
      {canChooseCurrency && fieldState.error?.message ? (
        <FieldMessage message={fieldState.error.message} tone="danger" />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  amount: { flex: 1 },
});
