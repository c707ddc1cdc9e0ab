import { simulatorStore } from './simulatorStore';

/** The phone's clock: real time plus all the time that fast-forwarding has skipped. */
export class SimulatedClock {
  private frozenAtMs: number | null = null;

  get isFrozen(): boolean {
    return this.frozenAtMs !== null;
  }

  getTimeMs(): number {
    return (this.frozenAtMs ?? Date.now()) + simulatorStore.getState().clockOffsetMs;
  }

  skipTime(durationMs: number): void {
    simulatorStore.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
  }

  /** While frozen, only `skipTime` moves the clock. */
  setFrozen(isFrozen: boolean): void {
    this.frozenAtMs = isFrozen ? (this.frozenAtMs ?? Date.now()) : null;
  }
}
