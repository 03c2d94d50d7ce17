import * as z from 'zod/mini';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const email = z.pipe(
  z.string().check(z.trim(), z.toLowerCase(), z.minLength(1, 'Enter your email.')),
  z.email({
    pattern: /^[^\s@]+@[^\s@]+\.[^\s@.]+$/u,
    error: 'Enter an email like name@example.com.',
  }),
);

function createPasswordSchema(minLength: number, tooShortMessage: string): z.ZodMiniString<string> {
  return z
    .string()
    .check(
      z.minLength(minLength, tooShortMessage),
      z.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
    );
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
  code: z.string().check(
    z.overwrite((code) => code.replace(/\s/g, '')),
    z.regex(/^\d{6}$/, 'Enter the 6 digits from the email.'),
  ),
  password: newPassword,
});
