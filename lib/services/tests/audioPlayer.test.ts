import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { deviceAudioPlayer } from '../audioPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => undefined),
}));

const source = { uri: 'https://api.test/audio?text=taza', headers: { Authorization: 'Bearer t' } };

function startPlayback(rate = 1) {
  const player = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValueOnce(player);
  const playback = deviceAudioPlayer.play(source, rate);
  const [[, emitStatus]] = player.addListener.mock.calls;
  return { player, playback, emitStatus };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => deviceAudioPlayer.stop());

it('plays at the requested rate with pitch correction, in silent mode too', async () => {
  const { player } = startPlayback(0.6);
  await jest.advanceTimersByTimeAsync(0);

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(player.setPlaybackRate).toHaveBeenCalledWith(0.6, 'high');
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('streams with the bearer header', () => {
  startPlayback();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(source);
});

it('resolves and releases the player when playback finishes', async () => {
  const { player, playback, emitStatus } = startPlayback();

  emitStatus({ isLoaded: true, didJustFinish: true });

  await expect(playback).resolves.toBeUndefined();
  expect(player.release).toHaveBeenCalledTimes(1);
});

it('rejects when the source fails to load', async () => {
  const { playback, emitStatus } = startPlayback();

  emitStatus({ isLoaded: false, error: 'Source error' });

  await expect(playback).rejects.toThrow('Source error');
});

it('rejects when loading times out', async () => {
  const { playback } = startPlayback();

  jest.runAllTimers();

  await expect(playback).rejects.toThrow('did not load');
});

it('does not time out once the source has loaded', async () => {
  const { player, emitStatus } = startPlayback();

  emitStatus({ isLoaded: true });
  await jest.runAllTimersAsync();

  expect(player.pause).not.toHaveBeenCalled();
});

it('never starts a playback that a newer one has replaced', async () => {
  const first = startPlayback();
  const second = startPlayback();
  await jest.advanceTimersByTimeAsync(0);

  await expect(first.playback).resolves.toBeUndefined();
  expect(first.player.play).not.toHaveBeenCalled();
  expect(second.player.play).toHaveBeenCalledTimes(1);
});
