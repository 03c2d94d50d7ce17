import { type MutationState, useMutation, useMutationState } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import { type Draft, removeSentDraft, useDraft, writeDraft } from './drafts';

const MUTATION_KEY = ['draftSubmission'];

interface DraftSubmissionOptions {
  draftName: string;
  /** Sends the request and caches its result. It completes even if the screen has closed. */
  sendDraft: (draft: Draft) => Promise<void>;
  /** The draft ids that the server is known to hold. A response can be lost after a write. */
  receivedIds?: readonly string[];
  onError?: (error: Error) => void;
}

export interface DraftSubmission {
  text: string;
  setText: (text: string) => void;
  submitDraft: () => void;
  isSending: boolean;
  /** Why sending the current text failed. An edit resets it. */
  error: Error | null;
}

/** The latest request for the current text of `draftName`, whichever component started it. */
export function useDraftRequest(draftName: string): MutationState | undefined {
  const { id } = useDraft(draftName);
  return useMutationState({ filters: { mutationKey: MUTATION_KEY } })
    .filter(({ variables }) => (variables as Draft | undefined)?.id === id)
    .at(-1);
}

/** A stored draft and its request. Both outlive the screen; the draft also outlives an app kill. */
export function useDraftSubmission({
  draftName,
  sendDraft,
  receivedIds = [],
  onError,
}: DraftSubmissionOptions): DraftSubmission {
  const draft = useDraft(draftName);
  const request = useDraftRequest(draftName);
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: sendDraft,
    onSuccess: (_, { id }) => removeSentDraft(draftName, id),
    onError,
  });

  const isReceived = receivedIds.includes(draft.id);
  // A layout effect, so that no frame shows the text as both a draft and a message.
  useLayoutEffect(() => {
    if (isReceived) removeSentDraft(draftName, draft.id);
  }, [isReceived, draftName, draft.id]);

  return {
    text: draft.text,
    setText: (text) => writeDraft(draftName, text),
    submitDraft: () => mutate(draft),
    isSending: request?.status === 'pending',
    error: request?.error ?? null,
  };
}
