import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProductPreview } from '../../api';
import { FieldMessage } from '../../components';
import type { ItemFormControl } from '../../components/ItemForm';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { parsePriceInput } from '../../libs/utils/prices';

type TrackingMessageProps = {
  control: ItemFormControl;
  preview: ProductPreview;
};

/** Says what will happen to the price, including what a typed price changes. */
export function TrackingMessage({ control, preview }: TrackingMessageProps) {
  const { t } = useTranslation('addItem');
  const { formatPrice } = useFormatters();
  const [priceText, currency] = useWatch({ control, name: ['price', 'currency'] });
  const typedPrice = parsePriceInput(priceText);

  if (!preview.priceTracked) {
    return <FieldMessage icon="eye-off-outline" message={t('tracking.untracked')} />;
  }
  if (preview.price === null) {
    return <FieldMessage tone="success" icon="pulse" message={t('tracking.soldOut')} />;
  }
  const price = formatPrice(preview.price, preview.currency);
  if (typedPrice !== null && currency !== preview.currency) {
    return <FieldMessage icon="eye-off-outline" message={t('tracking.otherCurrency', { price })} />;
  }
  const isEdited = typedPrice !== null && Number(typedPrice) !== Number(preview.price);
  return (
    <FieldMessage
      tone="success"
      icon="pulse"
      message={isEdited ? t('tracking.edited', { price }) : t('tracking.daily')}
    />
  );
}
