import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, Sheet, Text, Touchable } from '../../src/components';
import { createStyles, radii, sizes } from '../../src/libs/theme';
import type { DatePickerProps } from '../../src/services/platform';

const DAYS_PER_WEEK = 7;

function addMonths(month: Date, monthCount: number): Date {
  return new Date(Date.UTC(month.getUTCFullYear(), month.getUTCMonth() + monthCount, 1));
}

/** The month's `YYYY-MM-DD` dates, after one null for each weekday from Monday to its first day. */
function listCells(month: Date): (string | null)[] {
  const paddingCount = (month.getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const dayCount = new Date(addMonths(month, 1).getTime() - 1).getUTCDate();
  const prefix = month.toISOString().slice(0, 'YYYY-MM-'.length);
  const dates = Array.from(
    { length: dayCount },
    (_, index) => prefix + `${index + 1}`.padStart(2, '0'),
  );
  return [...Array<null>(paddingCount).fill(null), ...dates];
}

/** Each day's accessible name is its `YYYY-MM-DD` date. */
export function CalendarDatePicker({
  value,
  minimumDate = '',
  locale,
  accessibilityLabel,
  onChange,
  onDismiss,
}: DatePickerProps) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => addMonths(new Date(value ?? Date.now()), 0));

  return (
    <Sheet visible title={accessibilityLabel} onClose={onDismiss}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="control">
          {month.toLocaleDateString(locale, { month: 'long', year: 'numeric', timeZone: 'UTC' })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {listCells(month).map((date, index) => (
          <View key={date ?? index} style={styles.cell}>
            {date !== null && (
              <Touchable
                aria-label={date}
                disabled={date < minimumDate}
                onPress={() => onChange(date)}
                style={[styles.day, date === value && styles.selectedDay]}
              >
                <Text color={date === value ? 'background' : 'text'}>{Number(date.slice(-2))}</Text>
              </Touchable>
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // Six rows, so that the month buttons stay in place from month to month.
  grid: {
    height: 6 * sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
  },
  cell: { width: '14.28%', alignItems: 'center' },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedDay: { backgroundColor: colors.text },
}));
