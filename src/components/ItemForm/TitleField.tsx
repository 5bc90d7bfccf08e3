import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../FormTextField';
import { MAX_TITLE_LENGTH, type ItemFormControl } from './itemFormSchema';

const MAX_SINGLE_LINE_LENGTH = 40;

export function TitleField({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation('addItem');
  // The initial title decides, because changing `multiline` while typing would drop the focus.
  const initialTitle = useFormState({ control }).defaultValues?.title ?? '';

  return (
    <FormTextField
      control={control}
      name="title"
      label={t('fields.title')}
      placeholder={t('fields.titlePlaceholder')}
      maxLength={MAX_TITLE_LENGTH}
      multiline={initialTitle.length > MAX_SINGLE_LINE_LENGTH}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );
}
