import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { deviceSpeechRecognition } from '../speechRecognition';

const mockHandlers = new Map();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    isRecognitionAvailable: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    addListener: (eventName, handler) => {
      mockHandlers.set(eventName, handler);
      return { remove: () => mockHandlers.delete(eventName) };
    },
  },
}));

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);

function emitEvent(eventName, event = null) {
  mockHandlers.get(eventName)(event);
}

function emitResult(transcript, isFinal) {
  emitEvent('result', { results: [{ transcript }], isFinal });
}

function startSession() {
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  deviceSpeechRecognition.start('es-MX', listener);
  return listener;
}

describe('getStatus', () => {
  it.each([
    ['granted', 'granted'],
    ['undetermined', 'undetermined'],
    ['denied', 'unavailable'],
  ])('maps the permission status %s to %s', async (status, expectedStatus) => {
    nativeModule.isRecognitionAvailable.mockReturnValue(true);
    nativeModule.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });

    expect(await deviceSpeechRecognition.getStatus()).toBe(expectedStatus);
  });

  it('is unavailable on a device with no recognizer', async () => {
    nativeModule.isRecognitionAvailable.mockReturnValue(false);

    expect(await deviceSpeechRecognition.getStatus()).toBe('unavailable');
  });
});

it('resolves to false when the permission request is refused', async () => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

  expect(await deviceSpeechRecognition.requestPermission()).toBe(false);
});

describe('a recognition session', () => {
  it('is continuous and uses the given locale', () => {
    startSession();

    expect(nativeModule.start).toHaveBeenLastCalledWith(
      expect.objectContaining({ lang: 'es-MX', continuous: true, interimResults: true }),
    );
  });

  it('replaces an interim result with the next result', () => {
    const listener = startSession();

    emitResult('hay un', false);
    emitResult('hay una taza', false);

    expect(listener.onTranscript).toHaveBeenLastCalledWith('hay una taza');
  });

  it('appends a new segment to the final results before it', () => {
    const listener = startSession();

    emitResult('hay una taza', true);
    emitResult(' y un', false);
    emitResult(' y una cuchara', true);

    expect(listener.onTranscript).toHaveBeenLastCalledWith('hay una taza y una cuchara');
  });

  it('keeps the interim text when the final result is empty', () => {
    const listener = startSession();

    emitResult('hola', false);
    emitResult('', true);

    expect(listener.onTranscript).toHaveBeenLastCalledWith('hola');
  });

  it('finishes when silence follows speech', () => {
    const listener = startSession();

    emitResult('hola', true);
    emitEvent('error', { error: 'no-speech' });
    emitEvent('end');

    expect(listener.onEnd).toHaveBeenCalledWith('finished');
  });

  it.each([
    ['no-speech', 'no_speech'],
    ['network', 'failed'],
  ])('reports the error %s as %s', (error, expectedOutcome) => {
    const listener = startSession();

    emitEvent('error', { error });
    emitEvent('end');

    expect(listener.onEnd).toHaveBeenCalledWith(expectedOutcome);
  });

  it('removes its native listeners when it ends', () => {
    startSession();

    emitEvent('end');

    expect(mockHandlers.size).toBe(0);
  });
});
