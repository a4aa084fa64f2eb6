import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';
import { UNIT_SYSTEMS } from '../units';

export const SIGN_IN_CODE_LENGTH = 10;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

export const planStatusSchema = z.object({
  plan: z.enum(['free', 'pro']),
  proExpiresAt: timestampSchema.nullable(),
});
export type PlanStatus = z.infer<typeof planStatusSchema>;

export const accountSettingsSchema = z.object({
  units: z.enum(UNIT_SYSTEMS),
  coordFormat: z.enum(['dd', 'mgrs']),
});
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  ...planStatusSchema.shape,
  ...accountSettingsSchema.shape,
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: `Use at most ${MAX_EMAIL_LENGTH} characters`, abort: true })
  .check(z.email('Enter an e-mail address like name@example.com'));

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

/**
 * Accepts a code as people type it: in either case, with spaces or hyphens, and with 0 or 1, which
 * base32 lacks, for the letter O or I.
 */
const signInCodeSchema = z
  .string()
  .overwrite((code) =>
    code.replace(/[\s-]/g, '').toUpperCase().replaceAll('0', 'O').replaceAll('1', 'I'),
  )
  .length(SIGN_IN_CODE_LENGTH, `Enter the ${SIGN_IN_CODE_LENGTH}-character code from the e-mail`);

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const magicLinkRequestSchema = z.object({ email: emailSchema });
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;

export const verifyCodeRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  password: newPasswordSchema.optional(),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;
