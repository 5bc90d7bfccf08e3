import type { Occasion } from '../../api';
import type { IconName } from '../Icon';

export const OCCASIONS = ['birthday', 'wedding', 'other'] as const satisfies Occasion[];

export const OCCASION_ICONS: Record<Occasion, IconName> = {
  birthday: 'balloon',
  wedding: 'heart',
  other: 'gift',
};
