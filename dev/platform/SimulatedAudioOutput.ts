import { Asset } from 'expo-asset';

import type { AudioOutput, ToneName } from '../../src/platform/audio';
import type { Language } from '../../src/types/settings';
import { simulatorStore } from '../simulator/simulatorStore';
import { logActivity } from '../simulator/systemUiStore';

const TONE_ASSETS: Record<ToneName, number> = {
  alert: require('../../assets/sounds/alert.wav'),
  overspeed: require('../../assets/sounds/overspeed.wav'),
};

/** Lists every sound in the simulator's log, and plays it while the speaker is on. */
export class SimulatedAudioOutput implements AudioOutput {
  private readonly tonePlayer = new Audio();

  /** A page cannot lower the volume of other programs. */
  async acquireFocus(): Promise<void> {}

  async releaseFocus(): Promise<void> {}

  async playTone(tone: ToneName): Promise<void> {
    logActivity('tone', `${tone} tone`);
    if (simulatorStore.getState().isSpeakerOn) {
      await new Promise((resolve) => {
        this.tonePlayer.src = Asset.fromModule(TONE_ASSETS[tone]).uri;
        this.tonePlayer.onpause = resolve;
        // The browser refuses to play before the first click on the page.
        this.tonePlayer.play().catch(resolve);
      });
    }
  }

  async speakText(text: string, language: Language): Promise<void> {
    logActivity('speech', text);
    if (simulatorStore.getState().isSpeakerOn && speechSynthesis.getVoices().length > 0) {
      await new Promise((resolve) => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = language;
        utterance.onend = resolve;
        utterance.onerror = resolve;
        speechSynthesis.speak(utterance);
      });
    }
  }

  async stopPlayback(): Promise<void> {
    this.tonePlayer.pause();
    speechSynthesis.cancel();
  }
}
