import { z } from 'zod/v3';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email.')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/u, 'Enter an email like name@example.com.');

function createPasswordSchema(minLength: number, tooShortMessage: string): z.ZodString {
  return z
    .string()
    .min(minLength, tooShortMessage)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);
}

const newPassword = createPasswordSchema(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const signUpSchema = z.object({ email, password: newPassword });

export const signInSchema = z.object({
  email,
  password: createPasswordSchema(1, 'Enter your password.'),
});

export const resetCodeRequestSchema = z.object({ email });

export const passwordResetSchema = z.object({
  code: z
    .string()
    .transform((code) => code.replace(/\s/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'Enter the 6 digits from the email.')),
  password: newPassword,
});
