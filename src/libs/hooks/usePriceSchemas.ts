import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { parsePriceInput } from '../utils/prices';
import { useFormatters } from './useFormatters';

// The server enforces the same limit; checking it here puts the message beside the field.
const MAX_PRICE = 9_999_999_999.99;

export type ItemPrices = {
  currentPrice?: string | null;
  targetPrice?: string | null;
  currency?: string | null;
};

function isValidPriceInput(text: string): boolean {
  const amount = Number(parsePriceInput(text));
  return text === '' || (amount > 0 && amount <= MAX_PRICE);
}

/** The schemas of an item's typed prices. An empty field is valid and becomes null. */
export function usePriceSchemas({ currentPrice, targetPrice, currency = null }: ItemPrices) {
  const { t } = useTranslation(['addItem', 'item']);
  const { formatPrice } = useFormatters();

  // A stored target stays valid after the price has fallen to it.
  const isValidTarget = (amount: number) =>
    amount < Number(currentPrice) || amount === Number(targetPrice);

  const priceSchema = z
    .string()
    .trim()
    .refine(isValidPriceInput, t('validation.priceInvalid'))
    .transform(parsePriceInput);
  const targetPriceSchema = priceSchema.refine(
    amount => amount === null || isValidTarget(Number(amount)),
    t('item:target.tooHigh', { price: formatPrice(Number(currentPrice), currency) }),
  );

  return { priceSchema, targetPriceSchema };
}
