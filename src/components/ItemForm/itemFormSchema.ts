import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { usePriceSchemas } from '../../libs/hooks/usePriceSchemas';
import type { PickedPhoto } from '../../services/platform';

// The server enforces the same limit; checking it here puts the message beside the field.
export const MAX_TITLE_LENGTH = 300;

export function createItemFormSchema(
  t: TFunction<'addItem'>,
  { priceSchema, targetPriceSchema }: ReturnType<typeof usePriceSchemas>,
) {
  return z
    .object({
      title: z
        .string()
        .trim()
        .min(1, t('validation.titleRequired'))
        .transform(title => title.replace(/\s*\n\s*/g, ' ')),
      price: priceSchema,
      targetPrice: targetPriceSchema,
      currency: z.string().nullable(),
      collectionIds: z.array(z.string()),
      pickedPhoto: z.custom<PickedPhoto | null>(),
    })
    .refine(({ price, targetPrice, currency }) => currency !== null || !(price || targetPrice), {
      path: ['currency'],
      message: t('errors.currency_required'),
    });
}

type ItemFormSchema = ReturnType<typeof createItemFormSchema>;

export type ItemFormInput = z.input<ItemFormSchema>;
export type ItemFormOutput = z.output<ItemFormSchema>;
export type ItemFormControl = UseFormReturn<ItemFormInput, unknown, ItemFormOutput>['control'];
