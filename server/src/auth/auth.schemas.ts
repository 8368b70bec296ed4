import { BOUNDS } from '@tanjir/food-core';
import { z } from 'zod';
import { LANGUAGES } from '../mail/reset-code-mail.js';
import { idSchema, timestampSchema } from '../schemas/primitive.schemas.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(BOUNDS.emailLength.max, { abort: true })
  .check(z.email());
const newPasswordSchema = z.string().min(BOUNDS.passwordLength.min).max(BOUNDS.passwordLength.max);

export const signupRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema })
  .meta({ id: 'SignupRequest' });

export const loginRequestSchema = z
  .object({ email: emailSchema, password: z.string().min(1).max(BOUNDS.passwordLength.max) })
  .meta({ id: 'LoginRequest' });
export type Credentials = z.infer<typeof loginRequestSchema>;

export const refreshRequestSchema = z
  .object({ refreshToken: z.string() })
  .meta({ id: 'RefreshRequest' });
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;

export const forgotRequestSchema = z
  .object({ email: emailSchema, language: z.enum(LANGUAGES).optional() })
  .meta({ id: 'ForgotRequest' });
export type ForgotRequest = z.infer<typeof forgotRequestSchema>;

export const resetRequestSchema = z
  .object({
    email: emailSchema,
    code: z.string().overwrite((code) => code.replace(/[\s-]/g, '')),
    password: newPasswordSchema,
  })
  .meta({ id: 'ResetRequest' });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const sessionSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    user: z
      .object({ id: idSchema, email: z.string(), createdAt: timestampSchema })
      .meta({ id: 'User' }),
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
