import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { deviceSpeech } from '../deviceSpeech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => undefined }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn((text, options) => options.onDone()),
  stop: jest.fn(),
}));

const options = { locale: 'es-MX', voiceIndex: 0, rate: 1 };

function installVoices(languageByIdentifier) {
  const voices = Object.entries(languageByIdentifier).map(([identifier, language]) => ({
    identifier,
    language,
  }));
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue(voices);
}

function getSpokenOptions() {
  return jest.mocked(Speech.speak).mock.lastCall[1];
}

beforeEach(() => jest.clearAllMocks());

it('speaks the text at the requested rate', async () => {
  installVoices({ paulina: 'es-MX' });

  await expect(deviceSpeech.speak('la taza', { ...options, rate: 0.6 })).resolves.toBe('finished');

  expect(Speech.speak).toHaveBeenCalledWith('la taza', expect.objectContaining({ rate: 0.6 }));
});

it('passes the language without a region on Android only', async () => {
  installVoices({ paulina: 'es-MX' });

  await deviceSpeech.speak('hola', options);

  expect(getSpokenOptions().language).toBe({ ios: 'es-MX', android: 'es' }[Platform.OS]);
});

it.each([
  ['the exact locale', { a: 'es-ES', b: 'es-US', expected: 'es-MX' }],
  ['another Latin American locale', { a: 'es-ES', expected: 'es-US' }],
  ['any Spanish locale', { a: 'en-US', expected: 'es-ES' }],
  ['a voice that works offline', { 'a-network': 'es-MX', expected: 'es-MX' }],
])('prefers %s', async (_, voices) => {
  installVoices(voices);

  await deviceSpeech.speak('hola', options);

  expect(getSpokenOptions().voice).toBe('expected');
});

it('gives the second teacher of a locale a different voice', async () => {
  installVoices({ paulina: 'es-MX', juan: 'es-MX' });

  await deviceSpeech.speak('hola', { ...options, voiceIndex: 1 });

  expect(getSpokenOptions().voice).toBe('paulina');
});

it('never speaks with a voice of another language', async () => {
  installVoices({ samantha: 'en-US', kert: 'est' });

  await expect(deviceSpeech.speak('hola', options)).resolves.toBe('no_spanish_voice');

  expect(Speech.speak).not.toHaveBeenCalled();
});

it('does not speak when stopped while the voices load', async () => {
  installVoices({ paulina: 'es-MX' });

  const utterance = deviceSpeech.speak('hola', options);
  deviceSpeech.stop();

  await expect(utterance).resolves.toBe('finished');
  expect(Speech.speak).not.toHaveBeenCalled();
});
