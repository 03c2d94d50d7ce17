import { act, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { listStoredNames, readStoredValue } from '@/lib/storage/accountStorage';
import { renderHookWithProviders } from '@/tests/utils/renderWithProviders';

import { useDraftSubmission } from '../data/useDraftSubmission';

const DRAFT_NAME = 'testDraft';
const MODEL_ERROR = new ApiError(502, 'model_failed', "Your tutor couldn't answer.");

let request;
let sendDraft;
let receivedIds;

beforeEach(() => {
  jest.useFakeTimers();
  receivedIds = [];
  sendDraft = jest.fn(() => new Promise((resolve, reject) => (request = { resolve, reject })));
});

afterEach(() => jest.useRealTimers());

function renderSubmission() {
  return renderHookWithProviders(() =>
    useDraftSubmission({ draftName: DRAFT_NAME, sendDraft, receivedIds }),
  );
}

async function submitText(text) {
  const hook = renderSubmission();
  act(() => hook.result.current.setText(text));
  await act(async () => hook.result.current.submitDraft());
  await waitFor(() => expect(hook.result.current.isSending).toBe(true));
  return hook;
}

async function failRequest(result) {
  request.reject(MODEL_ERROR);
  await waitFor(() => expect(result.current.error).toBe(MODEL_ERROR));
}

it('removes the stored draft once it is sent', async () => {
  await submitText('Hola');

  await act(async () => request.resolve());

  expect(listStoredNames(DRAFT_NAME)).toEqual([]);
});

it('is still sending when the screen reopens', async () => {
  (await submitText('Hola')).unmount();

  const { result } = renderSubmission();

  expect(result.current).toMatchObject({ text: 'Hola', isSending: true });
});

it('clears a reopened screen when the earlier request succeeds', async () => {
  (await submitText('Hola')).unmount();
  const { result } = renderSubmission();

  await act(async () => request.resolve());

  expect(result.current).toMatchObject({ text: '', isSending: false });
});

it('shows a reopened screen the text and the error of a failed request', async () => {
  (await submitText('Hola')).unmount();
  await act(async () => request.reject(MODEL_ERROR));

  const { result } = renderSubmission();

  expect(result.current).toMatchObject({ text: 'Hola', error: MODEL_ERROR });
});

it('retries with the same id', async () => {
  const { result } = await submitText('Hola');
  await failRequest(result);

  await act(async () => result.current.submitDraft());

  const [[firstDraft], [secondDraft]] = sendDraft.mock.calls;
  expect(secondDraft).toEqual(firstDraft);
});

it('resets the error when the text is edited', async () => {
  const { result } = await submitText('Hola');
  await failRequest(result);

  act(() => result.current.setText('Hola, Ana'));

  expect(result.current.error).toBeNull();
});

it('drops a failed draft that the server turns out to hold', async () => {
  const { result, rerender } = await submitText('Hola');
  await failRequest(result);

  receivedIds = [readStoredValue(DRAFT_NAME).id];
  rerender();

  expect(result.current).toMatchObject({ text: '', error: null });
});
