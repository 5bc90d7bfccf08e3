import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { type ItemPrices, usePriceSchemas } from '../../libs/hooks/usePriceSchemas';
import { createItemFormSchema, type ItemFormInput } from './itemFormSchema';

type ItemFormSource = ItemPrices & {
  title?: string | null;
  price?: string | null;
  collectionIds?: string[];
};

/** When `source` changes, the fields that the user has edited keep their values. */
export function useItemForm(source: ItemFormSource) {
  const { t } = useTranslation('addItem');
  const { formatAmount } = useFormatters();
  const values: ItemFormInput = {
    title: source.title ?? '',
    price: source.price ? formatAmount(source.price) : '',
    targetPrice: source.targetPrice ? formatAmount(source.targetPrice) : '',
    currency: source.currency ?? null,
    collectionIds: source.collectionIds ?? [],
    pickedPhoto: null,
  };
  const schema = createItemFormSchema(t, usePriceSchemas(source));

  const form = useForm({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  // `keepDirtyValues` works only while `dirtyFields` is read during render.
  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;

  return { ...form, hasChanges };
}
