import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/callApi';
import type {
  PasswordResetRequest,
  ResetCodeRequest,
  SignInRequest,
  SignUpRequest,
} from '@/lib/api/schema';
import { showToast } from '@/lib/feedback/toasts';

import { deleteAccount, startSession } from './session';

type AccountMutation<Request> = UseMutationResult<void, Error, Request>;

export function useSignUp(): AccountMutation<SignUpRequest> {
  return useMutation({
    mutationFn: async (body) =>
      startSession(await callApi((api) => api.POST('/auth/account', { body }))),
  });
}

export function useSignIn(): AccountMutation<SignInRequest> {
  return useMutation({
    mutationFn: async (body) =>
      startSession(await callApi((api) => api.POST('/auth/session', { body }))),
  });
}

export function useSendResetCode(): AccountMutation<ResetCodeRequest> {
  return useMutation({
    async mutationFn(body) {
      await callApi((api) => api.POST('/auth/password-reset-code', { body }));
    },
  });
}

export function useResetPassword(): AccountMutation<PasswordResetRequest> {
  return useMutation({
    mutationFn: async (body) =>
      startSession(await callApi((api) => api.POST('/auth/password-reset', { body }))),
    onSuccess: () => showToast({ message: 'Your new password is saved.' }),
  });
}

export function useDeleteAccount(): AccountMutation<void> {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast({ message: 'Your account is deleted. ¡Hasta pronto!' }),
  });
}
