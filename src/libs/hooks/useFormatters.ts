import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../locales';
import * as dates from '../utils/dates';
import * as prices from '../utils/prices';

/** The price and date formatters, bound to the current language and time. */
export function useFormatters() {
  const { t } = useTranslation();
  const language = useLanguage();

  return useMemo(
    () => ({
      formatAmount: (amount: string | number) => prices.formatAmount(amount, language),
      formatPrice: (amount: string | number, currency: string | null) =>
        prices.formatPrice(amount, currency, language),
      formatDate: (date: Date, style: dates.DateStyle = 'long') =>
        dates.formatDate(date, style, language, new Date()),
      formatTime: (date: Date) => dates.formatTime(date, language),
      formatTimeAgo: (date: Date) => dates.formatTimeAgo(date, t, new Date()),
      formatRelativeDay: (date: Date) => dates.formatRelativeDay(date, t, new Date()),
      formatDayHeading: (date: Date) => dates.formatDayHeading(date, t, language, new Date()),
    }),
    [language, t],
  );
}
