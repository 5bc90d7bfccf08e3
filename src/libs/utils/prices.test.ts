import { LANGUAGES } from '../../locales/languages';
import { formatAmount, formatPrice, parsePriceInput } from './prices';

describe('formatPrice', () => {
  test.each([
    ['419.00', 'PLN', 'en', '419 zł'],
    ['540.00', 'UAH', 'en', '540 ₴'],
    ['5499.00', 'PLN', 'en', '5,499 zł'],
    ['7.50', 'PLN', 'en', '7.50 zł'],
    ['29.99', 'EUR', 'en', '€29.99'],
    ['1226.50', 'EUR', 'de', '1.226,50 €'],
    ['12999.99', 'PLN', 'pl', '12 999,99 zł'],
    ['2100.00', 'UAH', 'uk', '2 100 ₴'],
    ['35.00', 'USD', 'pl', '35 $'],
    ['80.00', 'CHF', 'en', '80 CHF'],
    ['80.00', null, 'en', '80'],
  ] as const)('formats %s %s in %s as %s', (amount, currency, language, expected) => {
    expect(formatPrice(amount, currency, language)).toBe(expected.replaceAll(' ', '\u00A0'));
  });
});

describe('parsePriceInput', () => {
  test.each([
    ['12,34', '12.34'],
    ['12.3', '12.30'],
    ['12.', '12.00'],
    [',5', '0.50'],
    [' 419 ', '419.00'],
    ['007', '7.00'],
    ['0', '0.00'],
    ['1 299,99', '1299.99'],
    ['1\u00A0299,99', '1299.99'],
    ['1,299.99', '1299.99'],
    ['1.299,99', '1299.99'],
    ['1.226', '1226.00'],
    ["1'234'567.80", '1234567.80'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parsePriceInput(text)).toBe(expected);
  });

  test.each(['', ' ', '.', 'abc', '-5', '1e3', '12,34,56', '0.125', '1234.567', '1,234.567'])(
    'rejects "%s"',
    text => {
      expect(parsePriceInput(text)).toBeNull();
    },
  );

  test.each(LANGUAGES)('reads back what formatAmount writes in %s', language => {
    const amounts = ['0.05', '12.34', '1299.00', '1299.90', '1234567.89'];

    expect(amounts.map(amount => parsePriceInput(formatAmount(amount, language)))).toEqual(amounts);
  });
});
