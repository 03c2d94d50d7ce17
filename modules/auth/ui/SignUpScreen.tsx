import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { TextButton } from '@/components/TextButton';
import { hasStatus } from '@/lib/api/errors';

import { useSignUp } from '../data/account.mutations';
import { signUpSchema } from '../logic/credentialSchemas';
import { AuthForm } from './AuthForm';
import { EmailField, PasswordField } from './credentialFields';

const EMAIL_TAKEN_STATUS = 409;

export function SignUpScreen(): ReactElement {
  const signUp = useSignUp();
  const form = useForm({
    resolver: standardSchemaResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });

  function showTakenEmail(error: Error): void {
    if (hasStatus(error, EMAIL_TAKEN_STATUS)) {
      form.setError('email', { message: error.message }, { shouldFocus: true });
    }
  }

  const submit = form.handleSubmit((credentials) => {
    if (!signUp.isPending) signUp.mutate(credentials, { onError: showTakenEmail });
  });

  return (
    <FormProvider {...form}>
      <AuthForm
        title="Create your account"
        subtitle="It keeps your words and your streak safe. One lesson a day is free."
        submitLabel="Create account"
        isSubmitting={signUp.isPending}
        error={hasStatus(signUp.error, EMAIL_TAKEN_STATUS) ? null : signUp.error}
        onSubmit={submit}
      >
        <EmailField onSubmit={() => form.setFocus('password')} />
        <PasswordField isNew onSubmit={submit} />
        <TextButton
          label="I already have an account"
          onPress={() =>
            router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } })
          }
        />
      </AuthForm>
    </FormProvider>
  );
}
