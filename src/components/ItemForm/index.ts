export { CollectionsField } from './CollectionsField';
export type { ItemFormControl, ItemFormOutput } from './itemFormSchema';
export { ItemFormSkeleton } from './ItemFormSkeleton';
export { PhotoField } from './PhotoField';
export { PriceField } from './PriceField';
export { TitleField } from './TitleField';
export { useItemForm } from './useItemForm';
