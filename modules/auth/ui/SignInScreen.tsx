import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { TextButton } from '@/components/TextButton';

import { useSignIn } from '../data/account.mutations';
import { signInSchema } from '../logic/credentialSchemas';
import { AuthForm } from './AuthForm';
import { EmailField, PasswordField } from './credentialFields';

export function SignInScreen(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const signIn = useSignIn();
  const form = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email, password: '' },
  });
  const submit = form.handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  return (
    <FormProvider {...form}>
      <AuthForm
        title="Welcome back"
        subtitle="Your words are where you left them."
        submitLabel="Sign in"
        isSubmitting={signIn.isPending}
        error={signIn.error}
        onSubmit={submit}
      >
        <EmailField onSubmit={() => form.setFocus('password')} />
        <PasswordField onSubmit={submit} />
        <TextButton
          label="Forgot your password?"
          onPress={() =>
            router.navigate({
              pathname: '/forgot-password',
              params: { email: form.getValues('email') },
            })
          }
        />
      </AuthForm>
    </FormProvider>
  );
}
