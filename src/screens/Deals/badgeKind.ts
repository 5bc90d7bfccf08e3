import type { DealCard } from '../../api';

type BadgeKind = 'store' | 'ourData' | 'offer';

export function getBadgeKind({ discount }: DealCard): BadgeKind {
  if (discount === null) {
    return 'offer';
  }
  return discount.lowestSource === 'store' ? 'store' : 'ourData';
}
