import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Sheet } from '../../components';
import { useTheme } from '../../libs/theme';
import { parseCalendarDate, toCalendarDate } from '../../libs/utils/dates';
import type { DatePickerProps } from '../platform';

function getInitialDates({ value, minimumDate }: DatePickerProps) {
  return {
    value: value ? parseCalendarDate(value) : new Date(),
    minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
  };
}

/** Opens the dialog once; the library's component would reopen it on every render. */
function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getInitialDates(props),
      onValueChange: (_event, date) => props.onChange(toCalendarDate(date)),
      onDismiss: props.onDismiss,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const initialDates = getInitialDates(props);
  const [selectedDate, setSelectedDate] = useState(initialDates.value);

  return (
    <Sheet visible title={props.accessibilityLabel} onClose={props.onDismiss}>
      <DateTimePicker
        display="inline"
        value={selectedDate}
        minimumDate={initialDates.minimumDate}
        locale={props.locale}
        accentColor={colors.accentText}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button
        label={t('actions.done')}
        onPress={() => props.onChange(toCalendarDate(selectedDate))}
      />
    </Sheet>
  );
}

export function SystemDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
