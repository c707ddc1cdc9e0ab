import type { Language } from '../types/settings';

export type ToneName = 'alert' | 'overspeed';

/** Plays one sound at a time. Each call settles when its sound ends, fails or is stopped. */
export interface AudioOutput {
  /** Lowers other apps' music until `releaseFocus`. */
  acquireFocus: () => Promise<void>;
  releaseFocus: () => Promise<void>;
  playTone: (tone: ToneName) => Promise<void>;
  speakText: (text: string, language: Language) => Promise<void>;
  stopPlayback: () => Promise<void>;
}
