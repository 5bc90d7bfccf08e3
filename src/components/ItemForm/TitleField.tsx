import { useTranslation } from 'react-i18next';

import { FormTextField } from '../FormTextField';
import { MAX_TITLE_LENGTH, type ItemFormControl } from './itemFormSchema';

export function TitleField({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation('addItem');
  return (
    <FormTextField
      control={control}
      name="title"
      label={t('fields.title')}
      placeholder={t('fields.titlePlaceholder')}
      maxLength={MAX_TITLE_LENGTH}
      returnKeyType="done"
    />
  );
}
