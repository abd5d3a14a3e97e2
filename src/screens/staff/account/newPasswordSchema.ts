import i18next from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 12;

/** The server also enforces bcrypt's limit of 72 bytes. */
export const newPasswordSchema = z
  .string()
  .refine(password => [...password].length >= MIN_PASSWORD_LENGTH, {
    error: () =>
      i18next.t('staffAccounts.password.tooShort', {
        limit: MIN_PASSWORD_LENGTH,
      }),
  });
