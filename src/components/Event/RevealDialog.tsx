import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ConfirmDialog';

type RevealDialogProps = Omit<
  ComponentProps<typeof ConfirmDialog>,
  'title' | 'message' | 'confirmLabel' | 'cancelLabel'
>;

/** Asks before surprise mode is turned off. */
export function RevealDialog(props: RevealDialogProps) {
  const { t } = useTranslation('events');
  return (
    <ConfirmDialog
      {...props}
      title={t('reveal.title')}
      message={t('reveal.message')}
      confirmLabel={t('reveal.confirm')}
      cancelLabel={t('reveal.cancel')}
    />
  );
}
