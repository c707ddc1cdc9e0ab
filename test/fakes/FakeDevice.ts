import { randomUUID } from 'node:crypto';

import type { Device, HapticFeedback } from '../../src/platform/device';

/** Its clock is `Date.now()`, so Jest's fake timers control it. */
export class FakeDevice implements Device {
  clockOffsetMs = 0;
  languageCodes = ['en'];
  isKeptAwake = false;
  haptics: HapticFeedback[] = [];
  private isForeground = true;
  private listeners = new Set<(isInForeground: boolean) => void>();

  getTimeMs = () => Date.now() + this.clockOffsetMs;
  createUuid = () => randomUUID();
  getLanguageCodes = () => this.languageCodes;
  getRegionCode = () => 'DE';
  isInForeground = () => this.isForeground;
  setKeepAwake = (isEnabled: boolean) => void (this.isKeptAwake = isEnabled);
  playHaptic = (feedback: HapticFeedback) => void this.haptics.push(feedback);
  hideSplashScreen = () => {};

  subscribeToForeground(listener: (isInForeground: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setForeground(isInForeground: boolean) {
    this.isForeground = isInForeground;
    this.listeners.forEach((listener) => listener(isInForeground));
  }
}
