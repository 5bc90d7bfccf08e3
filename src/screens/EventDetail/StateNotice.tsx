import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventDetail, EventState } from '../../api';
import { Icon, type IconName, Text } from '../../components';
import { createStyles, radii, spacing } from '../../libs/theme';
import { PreviewButton } from './PreviewButton';

const STATE_ICONS: Record<Exclude<EventState, 'published'>, IconName> = {
  draft: 'lock-closed-outline',
  paused: 'pause-circle-outline',
  finished: 'flag-outline',
  removed: 'alert-circle-outline',
};

/** Explains what guests see in each state in which they cannot reserve. */
export function StateNotice({ event }: { event: EventDetail }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const { state } = event;
  if (state === 'published') {
    return null;
  }
  const isRemoved = state === 'removed';

  return (
    <View style={[styles.card, isRemoved && styles.removedCard]}>
      <Icon name={STATE_ICONS[state]} color={isRemoved ? 'danger' : 'textSecondary'} />
      <View style={styles.texts}>
        <Text weight="medium" color={isRemoved ? 'danger' : 'text'}>
          {t(`notices.${state}.title`)}
        </Text>
        <Text variant="metadata" color={isRemoved ? 'text' : 'textSecondary'}>
          {t(`notices.${state}.message`)}
        </Text>
      </View>
      {state === 'draft' && <PreviewButton event={event} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  removedCard: { backgroundColor: colors.dangerSurface },
  texts: { flex: 1 },
}));
