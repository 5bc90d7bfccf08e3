import { useTranslation } from 'react-i18next';
import { countCalendarDays, DAY_MS, formatDate, formatTime } from '../../../libs/utils/dates';
import { useLanguage } from '../../../locales';

const MAX_DURATION_WITH_TIME_MS = 2 * DAY_MS;
const MAX_DURATION_WITHOUT_YEAR_MS = 300 * DAY_MS;

export type MomentFormatter = (time: number) => string;

/** Names a moment just precisely enough to tell it from the others within `duration`. */
export function useMomentFormatter(duration: number): MomentFormatter {
  const { t } = useTranslation();
  const language = useLanguage();

  return time => {
    const date = new Date(time);
    const now = new Date();
    // `formatDate` omits the year of its reference date.
    const referenceDate = duration > MAX_DURATION_WITHOUT_YEAR_MS ? now : date;
    const day =
      countCalendarDays(date, now) === 0
        ? t('time.todayHeading')
        : formatDate(date, 'short', language, referenceDate);
    return duration > MAX_DURATION_WITH_TIME_MS ? day : `${day}, ${formatTime(date, language)}`;
  };
}
