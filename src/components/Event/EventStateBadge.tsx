import { useTranslation } from 'react-i18next';
import type { EventState } from '../../api';
import { Badge, type BadgeProps } from '../Badge';

const STATE_APPEARANCES: Record<EventState, Pick<BadgeProps, 'tone' | 'icon'>> = {
  draft: { tone: 'neutral' },
  published: { tone: 'success' },
  paused: { tone: 'accent', icon: 'pause' },
  finished: { tone: 'neutral', icon: 'flag' },
  removed: { tone: 'danger' },
};

export function EventStateBadge({ state }: { state: EventState }) {
  const { t } = useTranslation('events');
  return <Badge label={t(`states.${state}`)} {...STATE_APPEARANCES[state]} />;
}
