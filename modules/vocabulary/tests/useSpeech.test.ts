import { act } from '@testing-library/react-native';

import { useToasts } from '@/lib/feedback/toasts';
import { setDeviceConnected } from '@/lib/network/connectivity';
import { queryClient } from '@/lib/query/queryClient';
import { buildMe, buildProfile } from '@/tests/factories/me';
import { renderHookWithProviders } from '@/tests/utils/renderWithProviders';

import { useSpeech } from '../data/useSpeech';
import { voicesQuery } from '../data/useVoices';

const voices = [
  { id: 'lucia', locale: 'es-ES' },
  { id: 'valentina', locale: 'es-MX' },
  { id: 'diego', locale: 'es-MX' },
];

function renderSpeech({ isServerAudioAvailable = true } = {}) {
  queryClient.setQueryData(voicesQuery.queryKey, { isServerAudioAvailable, voices });
  const audioPlayer = { play: jest.fn(async () => undefined), stop: jest.fn() };
  const deviceSpeech = { speak: jest.fn(async () => 'finished'), stop: jest.fn() };
  const me = buildMe({ profile: buildProfile({ voiceId: 'diego', speechRate: 0.9 }) });
  const hook = renderHookWithProviders(useSpeech, { me, services: { audioPlayer, deviceSpeech } });
  const speak = (text, options) => act(() => hook.result.current.speak(text, options));
  return { ...hook, audioPlayer, deviceSpeech, speak };
}

/** Starts a playback that ends only when the player is stopped. */
async function startLongPlayback({ result, audioPlayer }) {
  audioPlayer.play.mockReturnValueOnce(
    new Promise((resolve) => audioPlayer.stop.mockImplementation(resolve)),
  );
  let outcome;
  await act(async () => {
    outcome = result.current.speak('Había una vez…');
  });
  return { outcome };
}

it("plays the server's audio in the profile's voice and at its rate", async () => {
  const { audioPlayer, speak } = renderSpeech();

  expect(await speak('pan & café')).toBe('finished');

  const [{ uri }, rate] = audioPlayer.play.mock.lastCall;
  expect(Object.fromEntries(new URL(uri).searchParams)).toEqual({
    text: 'pan & café',
    voiceId: 'diego',
  });
  expect(rate).toBe(0.9);
});

it("plays slowly at 0.6 whatever the profile's rate", async () => {
  const { audioPlayer, speak } = renderSpeech();

  await speak('taza', { isSlow: true });

  expect(audioPlayer.play).toHaveBeenCalledWith(expect.anything(), 0.6);
});

it("uses a device voice of the teacher's locale without a speech service", async () => {
  const { deviceSpeech, speak } = renderSpeech({ isServerAudioAvailable: false });

  await speak('taza');

  expect(deviceSpeech.speak).toHaveBeenCalledWith('taza', {
    locale: 'es-MX',
    voiceIndex: 1,
    rate: 0.9,
  });
});

it('uses the device voice at once while offline', async () => {
  const { audioPlayer, speak } = renderSpeech();
  setDeviceConnected(false);

  expect(await speak('taza')).toBe('finished');

  expect(audioPlayer.play).not.toHaveBeenCalled();
});

it("uses the device voice when the server's audio fails", async () => {
  const { audioPlayer, deviceSpeech, speak } = renderSpeech();
  audioPlayer.play.mockRejectedValue(new Error('Source error'));

  await speak('taza');

  expect(deviceSpeech.speak).toHaveBeenCalledTimes(1);
});

it('tells the learner when no Spanish voice exists', async () => {
  const { deviceSpeech, speak } = renderSpeech({ isServerAudioAvailable: false });
  deviceSpeech.speak.mockResolvedValue('no_spanish_voice');

  expect(await speak('taza')).toBe('unavailable');

  expect(useToasts.getState().toasts[0].message).toContain('no Spanish voice');
});

it('reports an utterance that another replaces as stopped', async () => {
  const speech = renderSpeech();
  const { outcome } = await startLongPlayback(speech);

  await speech.speak('taza');

  expect(await outcome).toBe('stopped');
});

it('stops its own utterance on unmount', async () => {
  const speech = renderSpeech();
  const { outcome } = await startLongPlayback(speech);

  speech.unmount();

  expect(await outcome).toBe('stopped');
});

it("leaves another component's utterance playing on unmount", async () => {
  const speech = renderSpeech();
  await startLongPlayback(speech);

  renderSpeech().unmount();

  expect(speech.result.current.isSpeaking).toBe(true);
});
