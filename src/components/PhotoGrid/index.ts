export { COLUMN_COUNT, gridStyles } from './gridLayout';
export { GridSkeleton } from './GridSkeleton';
