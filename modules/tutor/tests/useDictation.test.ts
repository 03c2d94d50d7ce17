import { act, waitFor } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { useToasts } from '@/lib/feedback/toasts';
import { queryClient } from '@/lib/query/queryClient';
import { voicesQuery } from '@/modules/vocabulary/data/useVoices';
import { renderHookWithProviders } from '@/tests/utils/renderWithProviders';

import { useDictation } from '../data/useDictation';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
  jest.useFakeTimers();
  queryClient.setQueryData(voicesQuery.queryKey, { voices: [{ id: 'lucia', locale: 'es-MX' }] });
});

afterEach(() => jest.useRealTimers());

async function renderDictation({ status = 'granted', text = '' } = {}) {
  const speechRecognition = {
    getStatus: jest.fn().mockResolvedValue(status),
    requestPermission: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
  };
  const onChangeText = jest.fn();
  const services = {
    speechRecognition,
    audioPlayer: { stop: jest.fn() },
    deviceSpeech: { stop: jest.fn() },
  };
  const hook = renderHookWithProviders(() => useDictation(text, onChangeText), { services });
  await waitFor(() => expect(hook.result.current.isAvailable).toBe(true));
  return { ...hook, speechRecognition, onChangeText };
}

async function startRecording(options) {
  const dictation = await renderDictation(options);
  act(() => dictation.result.current.startRecording());
  const [locale, listener] = dictation.speechRecognition.start.mock.lastCall;
  return { ...dictation, locale, listener };
}

it("recognizes the locale of the learner's voice", async () => {
  expect((await startRecording()).locale).toBe('es-MX');
});

it('appends the transcript to the existing text', async () => {
  const { listener, onChangeText } = await startRecording({ text: 'Veo ' });

  listener.onTranscript('una');
  listener.onTranscript('una taza');

  expect(onChangeText).toHaveBeenLastCalledWith('Veo una taza');
});

it('stops a recording at 60 seconds', async () => {
  const { speechRecognition } = await startRecording();

  act(() => jest.advanceTimersByTime(59_999));
  expect(speechRecognition.stop).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(1));

  expect(speechRecognition.stop).toHaveBeenCalledTimes(1);
});

it('gives a second recording its own 60 seconds', async () => {
  const { result, listener, speechRecognition } = await startRecording();
  act(() => jest.advanceTimersByTime(50_000));
  act(() => listener.onEnd('finished'));

  act(() => result.current.startRecording());
  act(() => jest.advanceTimersByTime(50_000));

  expect(speechRecognition.stop).not.toHaveBeenCalled();
});

it('stops the recording when the screen closes', async () => {
  const { unmount, speechRecognition } = await startRecording();

  unmount();

  expect(speechRecognition.stop).toHaveBeenCalledTimes(1);
});

it('stops the recording when the screen loses the focus', async () => {
  const { rerender, speechRecognition } = await startRecording();

  useIsFocused.mockReturnValue(false);
  rerender();

  expect(speechRecognition.stop).toHaveBeenCalledTimes(1);
});

it('tells the learner when nothing was heard', async () => {
  const { listener } = await startRecording();

  act(() => listener.onEnd('no_speech'));

  expect(useToasts.getState().toasts[0].message).toContain("didn't hear anything");
});

it('becomes unavailable when the permission request is refused', async () => {
  const { result, speechRecognition } = await renderDictation({ status: 'undetermined' });
  speechRecognition.requestPermission.mockResolvedValue(false);
  speechRecognition.getStatus.mockResolvedValue('unavailable');

  act(() => result.current.startRecording());

  await waitFor(() => expect(result.current.isAvailable).toBe(false));
  expect(speechRecognition.start).not.toHaveBeenCalled();
});
