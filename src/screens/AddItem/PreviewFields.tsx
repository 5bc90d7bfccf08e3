import { useTranslation } from 'react-i18next';
import type { ProductPreview } from '../../api';
import {
  CollectionsField,
  PhotoField,
  PriceField,
  TitleField,
  type ItemFormControl,
} from '../../components/ItemForm';
import { FailureNotice } from './FailureNotice';
import { TrackingMessage } from './TrackingMessage';

type PreviewFieldsProps = {
  control: ItemFormControl;
  preview: ProductPreview;
  onRetry: () => void;
};

export function PreviewFields({ control, preview, onRetry }: PreviewFieldsProps) {
  const { t } = useTranslation('addItem');
  return (
    <>
      {preview.failure && <FailureNotice failure={preview.failure} onRetry={onRetry} />}
      <PhotoField control={control} photo={preview.photo} storeName={preview.storeName} />
      <TitleField control={control} />
      <PriceField control={control} name="price" label={t('fields.price')}>
        <TrackingMessage control={control} preview={preview} />
      </PriceField>
      <CollectionsField control={control} />
    </>
  );
}
