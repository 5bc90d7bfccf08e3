import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { parsePriceInput } from '../../libs/utils/prices';
import type { PickedPhoto } from '../../services/platform';

// The server enforces the same limits; checking them here puts the message beside the field.
export const MAX_TITLE_LENGTH = 300;
const MAX_PRICE = 9_999_999_999.99;

/** An empty field is valid and becomes null. */
function createPriceSchema(t: TFunction<'addItem'>) {
  return z
    .string()
    .trim()
    .refine(text => {
      const amount = Number(parsePriceInput(text));
      return text === '' || (amount > 0 && amount <= MAX_PRICE);
    }, t('validation.priceInvalid'))
    .transform(parsePriceInput);
}

interface TargetPriceRule {
  isValid(targetPrice: number): boolean;
  message: string;
}

export function createItemFormSchema(t: TFunction<'addItem'>, targetPriceRule: TargetPriceRule) {
  return z
    .object({
      title: z
        .string()
        .trim()
        .min(1, t('validation.titleRequired'))
        .transform(title => title.replace(/\s*\n\s*/g, ' ')),
      price: createPriceSchema(t),
      targetPrice: createPriceSchema(t).refine(
        amount => amount === null || targetPriceRule.isValid(Number(amount)),
        targetPriceRule.message,
      ),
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
