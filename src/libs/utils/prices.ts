import type { Language } from '../../locales/languages';

const NO_BREAK_SPACE = '\u00A0';

// A table instead of `currencyDisplay: 'narrowSymbol'`, whose support in Hermes varies by platform.
const CURRENCY_SYMBOLS: Record<string, string> = {
  CZK: 'Kč',
  EUR: '€',
  GBP: '£',
  HUF: 'Ft',
  JPY: '¥',
  PLN: 'zł',
  UAH: '₴',
  USD: '$',
};

const PREFIX_CURRENCIES_IN_ENGLISH = ['EUR', 'GBP', 'JPY', 'USD'];

// Constructing an Intl.NumberFormat is slow in Hermes, and a grid formats prices while it scrolls.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(language: Language, fractionDigits: number): Intl.NumberFormat {
  const cacheKey = `${language}:${fractionDigits}`;
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}

/** `1,299` or `89.90`: two decimals, dropped when both are zero. */
export function formatAmount(amount: string | number, language: Language): string {
  const hasCents = Math.round(Number(amount) * 100) % 100 !== 0;
  return getNumberFormat(language, hasCents ? 2 : 0).format(Number(amount));
}

/** `419 zł`, `€29.99` or `29,99 €`. A currency without a symbol shows its ISO code. */
export function formatPrice(
  amount: string | number,
  currency: string | null,
  language: Language,
): string {
  const formattedAmount = formatAmount(amount, language);
  if (currency === null) {
    return formattedAmount;
  }
  const symbol = CURRENCY_SYMBOLS[currency] ?? currency;
  return language === 'en' && PREFIX_CURRENCIES_IN_ENGLISH.includes(currency)
    ? `${symbol}${formattedAmount}`
    : `${formattedAmount}${NO_BREAK_SPACE}${symbol}`;
}

// Prices have at most two decimals, so a separator before three digits always groups thousands.
const FRACTION_PATTERN = /[.,](\d{0,2})$/;
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([\s.,'’])\d{3}(\2\d{3})*)$/;

/**
 * Converts a typed price in any supported notation (`12,34`, `1 299,99`, `1,299.99`) to the API's
 * decimal string. Returns null when `text` is not a price.
 */
export function parsePriceInput(text: string): string | null {
  const trimmedText = text.trim();
  const fraction = FRACTION_PATTERN.exec(trimmedText)?.[1] ?? '';
  const integer = trimmedText.replace(FRACTION_PATTERN, '');
  if (!INTEGER_PATTERN.test(integer) || integer + fraction === '') {
    return null;
  }
  const integerDigits = integer.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return `${integerDigits}.${fraction.padEnd(2, '0')}`;
}
