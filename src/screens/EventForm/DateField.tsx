import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { parseCalendarDate, toCalendarDate } from '../../libs/utils/dates';
import { useLanguage } from '../../locales';
import { usePlatform } from '../../services/platform';
import type { EventFormControl } from './useEventForm';

/** Today, unless `date` has passed: a picker cannot open on a date before its minimum. */
function getMinimumDate(date: string | null): string {
  const today = toCalendarDate(new Date());
  return date !== null && date < today ? date : today;
}

export function DateField({ control }: { control: EventFormControl }) {
  const { t } = useTranslation('events');
  const { formatDate } = useFormatters();
  const { DatePicker } = usePlatform();
  const language = useLanguage();
  const styles = useStyles();
  const { field } = useController({ control, name: 'date' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const date = field.value;
  const text = date === null ? t('form.pickDate') : formatDate(parseCalendarDate(date), 'full');

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  const handleChange = (pickedDate: string) => {
    setIsPickerOpen(false);
    field.onChange(pickedDate);
  };

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {t('form.date')}
      </Text>
      <View style={styles.frame}>
        <Touchable
          feedback="fade"
          aria-label={`${t('form.date')}, ${text}`}
          onPress={openPicker}
          style={styles.value}
        >
          <Icon name="calendar-outline" size={19} color="textSecondary" />
          <Text variant="callout" color={date ? 'text' : 'textSecondary'} style={styles.text}>
            {text}
          </Text>
        </Touchable>
        {date !== null && (
          <IconButton
            icon="close-circle"
            label={t('form.clearDate')}
            color="textSecondary"
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          value={date}
          minimumDate={getMinimumDate(date)}
          locale={language}
          accessibilityLabel={t('form.pickDate')}
          onChange={handleChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  value: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
}));
