import { passwordResetSchema, signInSchema, signUpSchema } from '../logic/credentialSchemas';

it('trims and lower-cases the email but leaves the password as typed', () => {
  expect(signUpSchema.parse({ email: ' Ana@Example.COM ', password: ' Secreto 1 ' })).toEqual({
    email: 'ana@example.com',
    password: ' Secreto 1 ',
  });
});

it('accepts an email with non-ASCII letters', () => {
  expect(signInSchema.safeParse({ email: 'josé@españa.es', password: 'x' }).success).toBe(true);
});

it.each([
  [{ email: ' ' }, 'Enter your email.'],
  [{ email: 'ana@example' }, 'Enter an email like name@example.com.'],
  [{ password: '1234567' }, 'Use at least 8 characters.'],
  [{ password: 'x'.repeat(129) }, 'Use at most 128 characters.'],
])('names the fault in sign-up values %j', (overrides, expectedMessage) => {
  const values = { email: 'ana@example.com', password: '12345678', ...overrides };

  expect(signUpSchema.safeParse(values).error?.issues[0].message).toBe(expectedMessage);
});

it('removes the spaces from a pasted reset code', () => {
  expect(passwordResetSchema.parse({ code: ' 012 345\n', password: '12345678' }).code).toBe(
    '012345',
  );
});
