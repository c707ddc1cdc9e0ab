import { setImmediate } from 'node:timers/promises';

import { createTestContext } from '../../../test/createTestContext';
import { createAudioQueue } from './audioQueue';

/** Builds a queue whose speech lasts until the test ends it. */
async function createQueue() {
  const context = await createTestContext();
  const { audio, device } = context.platform;
  let speech: { resolve: () => void; reject: (error: Error) => void };
  audio.speakText = (text) => {
    audio.spokenTexts.push(text);
    return new Promise((resolve, reject) => (speech = { resolve, reject }));
  };
  const stopPlayback = jest.spyOn(audio, 'stopPlayback');
  const queue = createAudioQueue(context);
  queue.enqueueSound('prompt', () => ({ text: 'first' }));
  await setImmediate();

  async function endSpeech(error?: Error) {
    if (error) speech.reject(error);
    else speech.resolve();
    await setImmediate();
  }
  return { queue, audio, device, stores: context.stores, stopPlayback, endSpeech };
}

test('A10: an overspeed tone that falls due during speech waits for it to complete', async () => {
  const { queue, audio, stopPlayback, endSpeech } = await createQueue();

  queue.enqueueSound('overspeed', () => ({ tone: 'overspeed' }));
  await setImmediate();
  expect(audio.tones).toEqual([]);
  await endSpeech();

  expect(audio.tones).toEqual(['overspeed']);
  expect(stopPlayback).not.toHaveBeenCalled();
});

test.each([
  ['its end', undefined],
  ['an error', new Error('Speech failed')],
])('A10: music is ducked during speech and returns after %s', async (_, error) => {
  const { audio, endSpeech } = await createQueue();
  expect(audio.hasFocus).toBe(true);

  await endSpeech(error);

  expect(audio.hasFocus).toBe(false);
});

test('music returns when the speech engine never reports an end', async () => {
  const { queue, audio, device } = await createQueue();

  device.clockOffsetMs = 21_000;
  queue.stopStalledPlayback();
  await setImmediate();

  expect(audio.hasFocus).toBe(false);
});

test('an alert plays after a release of the focus has stalled', async () => {
  const { queue, audio, device, endSpeech } = await createQueue();
  audio.releaseFocus = () => new Promise(() => {});
  await endSpeech();
  queue.enqueueSound('alert', () => ({ text: 'camera' }));

  device.clockOffsetMs = 21_000;
  queue.stopStalledPlayback();
  await setImmediate();

  expect(audio.spokenTexts).toEqual(['first', 'camera']);
});

test('an alert plays before a prompt that was queued earlier', async () => {
  const { queue, audio, endSpeech } = await createQueue();

  queue.enqueueSound('prompt', () => ({ text: 'turn' }));
  queue.enqueueSound('alert', () => ({ text: 'camera' }));
  await endSpeech();
  await endSpeech();

  expect(audio.spokenTexts).toEqual(['first', 'camera', 'turn']);
});

test('a prompt replaces the waiting prompt', async () => {
  const { queue, audio, endSpeech } = await createQueue();

  queue.enqueueSound('prompt', () => ({ text: 'old' }));
  queue.enqueueSound('prompt', () => ({ text: 'new' }));
  await endSpeech();
  await endSpeech();

  expect(audio.spokenTexts).toEqual(['first', 'new']);
});

test('waiting alerts all play, in order', async () => {
  const { queue, audio, endSpeech } = await createQueue();

  queue.enqueueSound('alert', () => ({ text: 'camera' }));
  queue.enqueueSound('alert', () => ({ text: 'police' }));
  await endSpeech();
  await endSpeech();

  expect(audio.spokenTexts).toEqual(['first', 'camera', 'police']);
});

test('a sound that has become stale while waiting is dropped', async () => {
  const { queue, audio, endSpeech } = await createQueue();
  let isStale = false;

  queue.enqueueSound('prompt', () => (isStale ? null : { text: 'turn' }));
  isStale = true;
  await endSpeech();

  expect(audio.spokenTexts).toEqual(['first']);
});

test('a tone that fails does not silence the speech after it', async () => {
  const { queue, audio, endSpeech } = await createQueue();
  audio.playTone = () => Promise.reject(new Error('Playback failed'));

  queue.enqueueSound('alert', () => ({ tone: 'alert', text: 'camera' }));
  await endSpeech();

  expect(audio.spokenTexts).toContain('camera');
});

test('clearing stops playback, drops waiting sounds and returns the music', async () => {
  const { queue, audio, stopPlayback } = await createQueue();
  queue.enqueueSound('alert', () => ({ text: 'camera' }));

  queue.clearQueue();
  await setImmediate();

  expect(stopPlayback).toHaveBeenCalledTimes(1);
  expect(audio).toMatchObject({ spokenTexts: ['first'], hasFocus: false });
});

test('nothing is queued while muted', async () => {
  const { queue, audio, stores, endSpeech } = await createQueue();

  stores.settings.setState({ isMuted: true });
  queue.enqueueSound('alert', () => ({ tone: 'alert', text: 'camera' }));
  await endSpeech();

  expect(audio).toMatchObject({ spokenTexts: ['first'], tones: [] });
});
