import type { AudioOutput, ToneName } from '../../src/platform/audio';

/** Records sounds. Each one ends at once. */
export class FakeAudio implements AudioOutput {
  tones: ToneName[] = [];
  spokenTexts: string[] = [];
  hasFocus = false;

  async acquireFocus() {
    this.hasFocus = true;
  }

  async releaseFocus() {
    this.hasFocus = false;
  }

  async playTone(tone: ToneName) {
    this.tones.push(tone);
  }

  async speakText(text: string) {
    this.spokenTexts.push(text);
  }

  async stopPlayback() {}
}
