export { EventStateBadge } from './EventStateBadge';
export { OCCASION_ICONS, OCCASIONS } from './occasions';
export { RevealDialog } from './RevealDialog';
export { SurpriseSwitch } from './SurpriseSwitch';
