import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EventDetail } from '../../api';
import {
  Button,
  DiscardDialog,
  FieldMessage,
  FormTextField,
  Screen,
  useDiscardGuard,
} from '../../components';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useSaveEvent } from '../../libs/hooks/useEvents';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { spacing } from '../../libs/theme';
import { DateField } from './DateField';
import { OccasionField } from './OccasionField';
import { SurpriseField } from './SurpriseField';
import { useEventForm } from './useEventForm';

type EventFormProps = {
  /** Omitted for a new event. */
  event?: EventDetail;
  header: ReactNode;
  onSaved: (event: EventDetail) => void;
};

export function EventForm({ event, header, onSaved }: EventFormProps) {
  const { t } = useTranslation(['events', 'common']);
  const getErrorMessage = useErrorMessage('events');
  const isOffline = useIsOffline();
  const saveEvent = useSaveEvent(event?.id);
  const { control, handleSubmit, hasChanges } = useEventForm(event);
  const occasion = useWatch({ control, name: 'occasion' });
  const discardGuard = useDiscardGuard(hasChanges);

  const handleSaved = (savedEvent: EventDetail) => {
    discardGuard.allowLeaving();
    onSaved(savedEvent);
  };
  const submitForm = handleSubmit(values => saveEvent.mutate(values, { onSuccess: handleSaved }));

  const footer = (
    <>
      {saveEvent.error && <FieldMessage tone="danger" message={getErrorMessage(saveEvent.error)} />}
      <Button
        label={event ? t('common:actions.save') : t('form.create')}
        disabled={isOffline}
        pending={saveEvent.isPending}
        onPress={() => submitForm()}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollable contentStyle={styles.content}>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t(`form.titleExamples.${occasion}`)}
        enterKeyHint="done"
      />
      <OccasionField control={control} />
      <DateField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        multiline
      />
      <SurpriseField control={control} asksBeforeDisabling={event?.surprise ?? false} />
      <DiscardDialog guard={discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
