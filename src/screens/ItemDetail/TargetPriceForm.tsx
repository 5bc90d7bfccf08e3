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
import { usePriceSchemas } from '../../libs/hooks/usePriceSchemas';
import { spacing } from '../../libs/theme';

type TargetPriceFormProps = { item: ItemDetail; currentPrice: number; onSaved: () => void };

export function TargetPriceForm({ item, currentPrice, onSaved }: TargetPriceFormProps) {
  const { t } = useTranslation(['item', 'common']);
  const { formatAmount, formatPrice } = useFormatters();
  const getErrorMessage = useErrorMessage('item');
  const isOffline = useIsOffline();
  const updateItem = useUpdateItem();
  const price = formatPrice(currentPrice, item.currency);
  const { targetPriceSchema } = usePriceSchemas(item);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ target: targetPriceSchema })),
    defaultValues: { target: item.targetPrice === null ? '' : formatAmount(item.targetPrice) },
  });

  const saveTarget = (targetPrice: string | null) =>
    updateItem.mutate({ itemId: item.id, changes: { targetPrice } }, { onSuccess: onSaved });
  const canSubmit = !isOffline && !updateItem.isPending;
  const submitForm = handleSubmit(({ target }) => canSubmit && saveTarget(target));
  const isRemoving = updateItem.isPending && updateItem.variables.changes.targetPrice === null;

  return (
    <View style={styles.form}>
      <Text color="textSecondary">{t('target.explanation')}</Text>
      <FormTextField
        control={control}
        name="target"
        label={t('target.title')}
        hideLabel
        hint={t('target.current', { price })}
        unit={item.currency}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      {updateItem.error && (
        <FieldMessage tone="danger" message={getErrorMessage(updateItem.error)} />
      )}
      <Button
        label={t('common:actions.save')}
        disabled={isOffline || isRemoving}
        pending={updateItem.isPending && !isRemoving}
        onPress={() => submitForm()}
      />
      {item.targetPrice !== null && (
        <Button
          label={t('target.remove')}
          variant="dangerText"
          size="small"
          disabled={!canSubmit}
          pending={isRemoving}
          onPress={() => saveTarget(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
