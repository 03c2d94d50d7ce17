import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useSendResetCode } from '../data/account.mutations';
import { resetCodeRequestSchema } from '../logic/credentialSchemas';
import { AuthForm } from './AuthForm';
import { EmailField } from './credentialFields';

export function ForgotPasswordScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const sendCode = useSendResetCode();
  const form = useForm({
    resolver: standardSchemaResolver(resetCodeRequestSchema),
    defaultValues: { email },
  });
  const submit = form.handleSubmit((request) => {
    if (sendCode.isPending) return;
    sendCode.mutate(request, {
      onSuccess: () => router.navigate({ pathname: '/reset-password', params: request }),
    });
  });

  return (
    <FormProvider {...form}>
      <AuthForm
        title="Reset your password"
        subtitle="We'll email you a code, and you can choose a new one."
        submitLabel="Send code"
        isSubmitting={sendCode.isPending}
        error={sendCode.error}
        onSubmit={submit}
      >
        <EmailField isLast onSubmit={submit} />
      </AuthForm>
    </FormProvider>
  );
}
