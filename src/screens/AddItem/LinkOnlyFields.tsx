import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { CollectionsField, type ItemFormControl, TitleField } from '../../components/ItemForm';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';

type LinkOnlyFieldsProps = { control: ItemFormControl; error: Error; onRetry: () => void };

/** The form after the preview request itself has failed, when nothing is known about the page. */
export function LinkOnlyFields({ control, error, onRetry }: LinkOnlyFieldsProps) {
  const { t } = useTranslation(['addItem', 'common']);
  const getErrorMessage = useErrorMessage('addItem');

  return (
    <>
      <Notice
        role="alert"
        icon="information-circle"
        title={getErrorMessage(error)}
        message={t('failure.advice')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
      <TitleField control={control} />
      <CollectionsField control={control} />
    </>
  );
}
