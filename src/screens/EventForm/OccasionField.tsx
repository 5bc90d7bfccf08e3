import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Text } from '../../components';
import { OCCASION_ICONS, OCCASIONS } from '../../components/Event';
import { spacing } from '../../libs/theme';
import type { EventFormControl } from './useEventForm';

export function OccasionField({ control }: { control: EventFormControl }) {
  const { t } = useTranslation('events');
  const { field } = useController({ control, name: 'occasion' });

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {t('form.occasion')}
      </Text>
      <View role="radiogroup" aria-label={t('form.occasion')} style={styles.options}>
        {OCCASIONS.map(occasion => (
          <Chip
            key={occasion}
            role="radio"
            label={t(`occasions.${occasion}`)}
            icon={OCCASION_ICONS[occasion]}
            selected={occasion === field.value}
            onPress={() => field.onChange(occasion)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
