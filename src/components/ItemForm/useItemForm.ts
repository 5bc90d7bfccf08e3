import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../libs/hooks/useFormatters';
import { createItemFormSchema, type ItemFormInput } from './itemFormSchema';

interface ItemFormSource {
  title?: string | null;
  price?: string | null;
  currentPrice?: string | null;
  targetPrice?: string | null;
  currency?: string | null;
  collectionIds?: string[];
}

/** When `source` changes, the fields that the user has edited keep their values. */
export function useItemForm(source: ItemFormSource) {
  const { t } = useTranslation(['addItem', 'item']);
  const { formatAmount, formatPrice } = useFormatters();
  const values: ItemFormInput = {
    title: source.title ?? '',
    price: source.price ? formatAmount(source.price) : '',
    targetPrice: source.targetPrice ? formatAmount(source.targetPrice) : '',
    currency: source.currency ?? null,
    collectionIds: source.collectionIds ?? [],
    pickedPhoto: null,
  };
  const currentPrice = Number(source.currentPrice);
  const schema = createItemFormSchema(t, {
    // A stored target stays valid after the price has fallen to it.
    isValid: amount => amount < currentPrice || amount === Number(source.targetPrice),
    message: t('item:target.tooHigh', { price: formatPrice(currentPrice, values.currency) }),
  });

  const form = useForm({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  // `keepDirtyValues` works only while `dirtyFields` is read during render.
  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;

  return { ...form, hasChanges };
}
