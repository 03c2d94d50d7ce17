import { type ComponentProps, type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';

import { MIN_PASSWORD_LENGTH } from '../logic/credentialSchemas';

interface FieldProps {
  /** Called by the keyboard's return key. */
  onSubmit: () => void;
}

type FormFieldProps = ComponentProps<typeof TextField> & FieldProps & { name: string };

/** A `TextField` bound to `name` in the surrounding `FormProvider`. */
function FormField({ name, onSubmit, ...textFieldProps }: FormFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={() => onSubmit()}
      autoCapitalize="none"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}

export function EmailField({
  isLast = false,
  onSubmit,
}: FieldProps & { isLast?: boolean }): ReactElement {
  return (
    <FormField
      name="email"
      label="Email"
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      // iOS offers saved passwords only beside a field of this type.
      textContentType="username"
      returnKeyType={isLast ? 'send' : 'next'}
      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
      onSubmit={onSubmit}
    />
  );
}

export function ResetCodeField({ onSubmit }: FieldProps): ReactElement {
  return (
    <FormField
      name="code"
      label="6-digit code"
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      returnKeyType="next"
      submitBehavior="submit"
      onSubmit={onSubmit}
    />
  );
}

interface PasswordFieldProps extends FieldProps {
  label?: string;
  /** Makes a password manager suggest and save a password instead of filling one in. */
  isNew?: boolean;
}

export function PasswordField({
  label = 'Password',
  isNew = false,
  onSubmit,
}: PasswordFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      name="password"
      label={label}
      icon="lock-closed-outline"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      onSubmit={onSubmit}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
