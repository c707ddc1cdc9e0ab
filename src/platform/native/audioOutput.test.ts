import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { createAudioOutput } from './audioOutput';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    seekTo: jest.fn(async () => {}),
    play: jest.fn(),
    pause: jest.fn(),
  })),
}));

function createOutput() {
  jest.clearAllMocks();
  const output = createAudioOutput();
  const [alertPlayer, , silencePlayer] = createAudioPlayer.mock.results.map(({ value }) => value);
  return { output, alertPlayer, silencePlayer };
}

describe('the audio focus', () => {
  it('ducks music, in silent mode and in the background', async () => {
    await createOutput().output.acquireFocus();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
  });

  it('is taken by playing silence, so that speech alone ducks music on Android', async () => {
    const { output, silencePlayer } = createOutput();

    await output.acquireFocus();

    expect(silencePlayer.play).toHaveBeenCalledTimes(1);
  });

  it('outlasts each tone', () => {
    createOutput();

    for (const [, options] of createAudioPlayer.mock.calls) {
      expect(options.keepAudioSessionActive).toBe(true);
    }
  });

  it('enables playback again after a release has disabled it', async () => {
    const { output } = createOutput();

    await output.releaseFocus();
    await output.acquireFocus();

    expect(setIsAudioActiveAsync.mock.calls).toEqual([[false], [true]]);
  });
});

describe('a tone', () => {
  it('is still playing after a progress update', async () => {
    const { output, alertPlayer } = createOutput();
    const playback = output.playTone('alert');

    alertPlayer.addListener.mock.calls[0][1]({ didJustFinish: false, error: null });

    await expect(Promise.race([playback, Promise.resolve('playing')])).resolves.toBe('playing');
  });

  it.each([{ didJustFinish: true }, { error: 'Cannot decode' }])('ends on %j', async (status) => {
    const { output, alertPlayer } = createOutput();
    const playback = output.playTone('alert');

    alertPlayer.addListener.mock.calls[0][1](status);

    await expect(playback).resolves.toBeUndefined();
  });

  it('ends with the speech when playback is stopped', async () => {
    const { output, alertPlayer } = createOutput();
    const playback = output.playTone('alert');

    await output.stopPlayback();
    await playback;

    expect(alertPlayer.pause).toHaveBeenCalled();
    expect(Speech.stop).toHaveBeenCalled();
  });
});

describe('speech', () => {
  it('uses the bare language code', () => {
    void createOutput().output.speakText('Камера', 'ru');

    expect(Speech.speak).toHaveBeenCalledWith(
      'Камера',
      expect.objectContaining({ language: 'ru' }),
    );
  });

  it.each(['onDone', 'onStopped'])('ends on %s', async (callbackName) => {
    const speech = createOutput().output.speakText('Camera', 'en');

    Speech.speak.mock.calls[0][1][callbackName]();

    await expect(speech).resolves.toBeUndefined();
  });

  it('rejects when the engine fails', async () => {
    const speech = createOutput().output.speakText('Camera', 'en');

    Speech.speak.mock.calls[0][1].onError(new Error('No engine'));

    await expect(speech).rejects.toThrow('No engine');
  });
});
