import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import type { AudioOutput } from '../audio';

/** Without this option the focus is released when a tone ends, in the middle of the speech. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

export function createAudioOutput(): AudioOutput {
  const players = {
    alert: createAudioPlayer(require('../../../assets/sounds/alert.wav'), PLAYER_OPTIONS),
    overspeed: createAudioPlayer(require('../../../assets/sounds/overspeed.wav'), PLAYER_OPTIONS),
    silence: createAudioPlayer(require('../../../assets/sounds/silence.wav'), PLAYER_OPTIONS),
  };
  let stopTone: (() => void) | null = null;

  async function restartPlayer(name: keyof typeof players): Promise<void> {
    await players[name].seekTo(0);
    players[name].play();
  }

  return {
    async acquireFocus() {
      // iOS resets every field that is omitted.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
      await setIsAudioActiveAsync(true);
      // Android requests the focus only when a player starts, and never for speech.
      await restartPlayer('silence');
    },
    releaseFocus: () => setIsAudioActiveAsync(false),
    playTone: (tone) =>
      new Promise((resolve) => {
        const player = players[tone];
        const subscription = player.addListener('playbackStatusUpdate', (status) => {
          if (status.didJustFinish || status.error) {
            stopTone?.();
          }
        });
        stopTone = () => {
          stopTone = null;
          subscription.remove();
          player.pause();
          resolve();
        };
        restartPlayer(tone).catch(stopTone);
      }),
    speakText: (text, language) =>
      new Promise((resolve, reject) => {
        // Android accepts a bare language code, and falls back to the system voice for `ru-RU`.
        Speech.speak(text, { language, onDone: resolve, onStopped: resolve, onError: reject });
      }),
    async stopPlayback() {
      stopTone?.();
      await Speech.stop();
    },
  };
}
