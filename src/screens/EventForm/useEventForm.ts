import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { EventCreation } from '../../api';
import { OCCASIONS } from '../../components/Event';

// The server enforces the same limits; checking them here puts the message beside the field.
const MAX_TITLE_LENGTH = 80;
const MAX_NOTE_LENGTH = 500;

type EventFormValues = Required<EventCreation>;
export type EventFormControl = Control<EventFormValues>;

const NEW_EVENT: EventFormValues = {
  title: '',
  occasion: 'birthday',
  date: null,
  note: '',
  surprise: true,
};

function createEventSchema(t: TFunction<'events'>) {
  const createTextSchema = (maxLength: number) =>
    z.string().trim().max(maxLength, t('form.tooLong', { maxLength }));

  return z.object({
    title: createTextSchema(MAX_TITLE_LENGTH).min(1, t('form.titleRequired')),
    occasion: z.enum(OCCASIONS),
    date: z.string().nullable(),
    note: createTextSchema(MAX_NOTE_LENGTH),
    surprise: z.boolean(),
  });
}

/** When `event` changes, the fields that the user has edited keep their values. */
export function useEventForm(event: EventFormValues = NEW_EVENT) {
  const { t } = useTranslation('events');
  const { title, occasion, date, note, surprise } = event;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createEventSchema(t)),
    values: { title, occasion, date, note, surprise },
    resetOptions: { keepDirtyValues: true },
  });
  return { control, handleSubmit, hasChanges: Object.keys(formState.dirtyFields).length > 0 };
}
