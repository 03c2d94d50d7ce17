import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { TextButton } from '@/components/TextButton';
import { ApiError, describeError } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toasts';

import { useResetPassword, useSendResetCode } from '../data/account.mutations';
import { passwordResetSchema } from '../logic/credentialSchemas';
import { AuthForm } from './AuthForm';
import { PasswordField, ResetCodeField } from './credentialFields';

function isCodeError(error: Error | null): boolean {
  return error instanceof ApiError && error.code === 'invalid_reset_code';
}

export function ResetPasswordScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const resetPassword = useResetPassword();
  const sendCode = useSendResetCode();
  const form = useForm({
    resolver: standardSchemaResolver(passwordResetSchema),
    defaultValues: { code: '', password: '' },
  });

  function showCodeError(error: Error): void {
    if (isCodeError(error))
      form.setError('code', { message: error.message }, { shouldFocus: true });
  }

  const submit = form.handleSubmit((values) => {
    if (resetPassword.isPending) return;
    resetPassword.mutate({ email, ...values }, { onError: showCodeError });
  });

  function resendCode(): void {
    form.resetField('code');
    sendCode.mutate(
      { email },
      {
        onSuccess: () => showToast({ message: 'A new code is on its way.' }),
        onError: (error) => showToast({ message: describeError(error) }),
      },
    );
  }

  if (!email) return <Redirect href="/forgot-password" />;
  return (
    <FormProvider {...form}>
      <AuthForm
        title="Check your email"
        subtitle={`If ${email} has an account, a code is on its way there.`}
        submitLabel="Save and sign in"
        isSubmitting={resetPassword.isPending}
        error={isCodeError(resetPassword.error) ? null : resetPassword.error}
        onSubmit={submit}
      >
        <ResetCodeField onSubmit={() => form.setFocus('password')} />
        <PasswordField label="New password" isNew onSubmit={submit} />
        <TextButton label="Send a new code" isDisabled={sendCode.isPending} onPress={resendCode} />
      </AuthForm>
    </FormProvider>
  );
}
