import { z } from 'zod';

/** Catches typing errors only; the server validates the address. */
export const emailSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .regex(/^\S+@\S+$/, 'invalid_email');
