import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { ItemDetail } from '../../api';
import { Button, FieldMessage, FormTextField, Text } from '../../components';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useUpdateItem } from '../../libs/hooks/useItems';
import { spacing } from '../../libs/theme';
import { parsePriceInput } from '../../libs/utils/prices';

const EXAMPLE_PRICE = 49.99;

type TargetPriceFormProps = { item: ItemDetail; currentPrice: number; onSaved: () => void };

export function TargetPriceForm({ item, currentPrice, onSaved }: TargetPriceFormProps) {
  const { t } = useTranslation(['item', 'common']);
  const { formatAmount, formatPrice } = useFormatters();
  const getErrorMessage = useErrorMessage('item');
  const isOffline = useIsOffline();
  const update = useUpdateItem();
  const price = formatPrice(currentPrice, item.currency);
  const parseAmount = (text: string) => Number(parsePriceInput(text));

  const schema = z.object({
    target: z
      .string()
      .refine(
        text => parseAmount(text) > 0,
        t('target.invalid', { example: formatAmount(EXAMPLE_PRICE) }),
      )
      .refine(text => parseAmount(text) < currentPrice, t('target.tooHigh', { price })),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { target: item.targetPrice === null ? '' : formatAmount(item.targetPrice) },
  });

  const saveTarget = (targetPrice: string | null) =>
    update.mutate({ itemId: item.id, changes: { targetPrice } }, { onSuccess: onSaved });
  const submit = handleSubmit(({ target }) => saveTarget(parsePriceInput(target)));
  const isRemoving = update.isPending && update.variables.changes.targetPrice === null;

  return (
    <View style={styles.form}>
      <Text color="textSecondary">{t('target.explanation')}</Text>
      <FormTextField
        control={control}
        name="target"
        label={t('target.title')}
        hideLabel
        hint={t('target.current', { price })}
        trailing={
          <Text color="textSecondary" style={styles.currency}>
            {item.currency}
          </Text>
        }
        inputMode="decimal"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      {update.error && <FieldMessage tone="danger" message={getErrorMessage(update.error)} />}
      <Button
        label={t('common:actions.save')}
        disabled={isOffline || isRemoving}
        pending={update.isPending && !isRemoving}
        onPress={() => submit()}
      />
      {item.targetPrice !== null && (
        <Button
          label={t('target.remove')}
          variant="dangerText"
          size="small"
          disabled={isOffline || update.isPending}
          pending={isRemoving}
          onPress={() => saveTarget(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  currency: { paddingHorizontal: spacing.md },
});
