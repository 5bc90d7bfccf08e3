import { useTranslation } from 'react-i18next';
import type { ItemDetail } from '../../api';
import { FieldMessage } from '../../components';
import { PriceField, type ItemFormControl } from '../../components/ItemForm';
import { useFormatters } from '../../libs/hooks/useFormatters';

/** An observed price fixes the currency, and only an observed price can reach a target. */
export function PriceFields({ control, item }: { control: ItemFormControl; item: ItemDetail }) {
  const { t } = useTranslation('addItem');
  const { formatPrice } = useFormatters();

  if (item.currentPrice === null) {
    return (
      <PriceField control={control} name="price" label={t('fields.price')}>
        {!item.priceTracked && (
          <FieldMessage icon="eye-off-outline" message={t('tracking.untracked')} />
        )}
      </PriceField>
    );
  }

  const price = formatPrice(item.currentPrice, item.currency);
  return (
    <>
      <PriceField
        control={control}
        name="price"
        label={t('fields.savedPrice')}
        fixedCurrency={item.currency}
      />
      <PriceField
        control={control}
        name="targetPrice"
        label={t('fields.targetPrice')}
        fixedCurrency={item.currency}
      >
        <FieldMessage message={t('fields.targetPriceHint', { price })} />
      </PriceField>
    </>
  );
}
