import type { TFunction } from 'i18next';
import { z } from 'zod';

// The server enforces the same limits; checking them here puts the message beside the field.
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

function createEmailSchema(t: TFunction<'auth'>) {
  return z
    .string()
    .trim()
    .min(1, t('validation.emailRequired'))
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t('validation.emailInvalid'));
}

function createPasswordSchema(t: TFunction<'auth'>) {
  return z
    .string()
    .min(1, t('validation.passwordRequired'))
    .max(MAX_PASSWORD_LENGTH, t('validation.passwordTooLong', { max: MAX_PASSWORD_LENGTH }));
}

export function createSignInSchema(t: TFunction<'auth'>) {
  return z.object({ email: createEmailSchema(t), password: createPasswordSchema(t) });
}

export function createSignUpSchema(t: TFunction<'auth'>) {
  const tooShort = t('validation.passwordTooShort', { min: MIN_PASSWORD_LENGTH });
  return z.object({
    email: createEmailSchema(t),
    password: createPasswordSchema(t).min(MIN_PASSWORD_LENGTH, tooShort),
  });
}

export function createPasswordResetSchema(t: TFunction<'auth'>) {
  return z.object({ email: createEmailSchema(t) });
}

export function createAccountDeletionSchema(t: TFunction<'auth'>) {
  return z.object({ password: createPasswordSchema(t) });
}
