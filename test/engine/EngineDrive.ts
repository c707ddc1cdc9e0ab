import {
  createCameraTargetSet,
  createEngineState,
  updateEngine,
  type EngineContext,
  type EngineEffect,
  type EngineInput,
  type EngineMemory,
  type TargetSet,
} from '../../src/engine';
import { ALERT_TYPES } from '../../src/types/alerts';
import type { Camera } from '../../src/types/api';
import type { LocationFix } from '../../src/types/geo';
import { createCamera, getPosition, type Offset } from '../driving/fixtures';
import towns from './towns.json';

/** Cameras without a map. A camera's id is `camera` unless its changes name another. */
export function createUnmappedSet(...cameras: [Offset, Partial<Camera>?][]): TargetSet {
  return createCameraTargetSet({
    cameras: cameras.map(([offset, changes]) =>
      createCamera(getPosition(offset), { id: 'camera', ...changes }),
    ),
    sections: [],
    approaches: null,
  });
}

/** The towns are defined, and kept current, by server/tests/roads/test_engine_fixture.py. */
export function createTownSet(name: keyof typeof towns): TargetSet {
  const { cameras, approaches } = towns[name];
  return createCameraTargetSet({
    cameras: cameras.map((camera) => createCamera(camera, camera)),
    sections: [],
    approaches,
  });
}

/** Feeds the engine one fix a second along straight lines, and records its effects. */
export class EngineDrive {
  state = createEngineState();
  effects: EngineEffect[] = [];
  context: EngineContext;
  timeMs = 0;
  /** Changes each fix before the engine gets it. */
  distortFix = (fix: LocationFix): LocationFix => fix;
  private offset: Offset;

  constructor(start: Offset, targetSets: TargetSet[], context: Partial<EngineContext> = {}) {
    this.offset = start;
    this.context = {
      targetSets,
      route: null,
      toleranceKmh: 0,
      enabledTypes: ALERT_TYPES,
      ...context,
    };
  }

  get view() {
    return this.state.view;
  }

  get alerts() {
    return this.getEffects('alert').map(({ alert }) => alert);
  }

  getEffects<Type extends EngineEffect['type']>(type: Type) {
    return this.effects.filter(
      (effect): effect is Extract<EngineEffect, { type: Type }> => effect.type === type,
    );
  }

  /** Ends exactly at `destination`, so the last step can take less than a second. */
  driveTo(destination: Offset, speedKmh: number): this {
    const [startEastM, startNorthM] = this.offset;
    const [eastM, northM] = [destination[0] - startEastM, destination[1] - startNorthM];
    const lengthM = Math.hypot(eastM, northM);
    const speedMps = speedKmh / 3.6;
    const courseDeg = ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360;
    for (let drivenM = 0; lengthM - drivenM > 1e-6;) {
      const stepM = Math.min(speedMps, lengthM - drivenM);
      drivenM += stepM;
      const fraction = drivenM / lengthM;
      this.offset = [startEastM + eastM * fraction, startNorthM + northM * fraction];
      this.timeMs += (1000 * stepM) / speedMps;
      this.sendFix({ speedMps, courseDeg });
    }
    return this;
  }

  /** Sends a fix at the current position and time. */
  sendFix(changes: Partial<LocationFix> = {}): this {
    const fix = this.distortFix({
      ...getPosition(this.offset),
      timestampMs: this.timeMs,
      speedMps: 0,
      courseDeg: null,
      accuracyM: 5,
      ...changes,
    });
    return this.sendInput({ type: 'fix', fix, nowMs: this.timeMs });
  }

  sendNextFix(changes: Partial<LocationFix> = {}): this {
    this.timeMs += 1000;
    return this.sendFix(changes);
  }

  /** Sends only ticks. The fixes resume from `exitOffset`. */
  loseSignal(durationS: number, exitOffset = this.offset): this {
    for (let second = 0; second < durationS; second++) {
      this.timeMs += 1000;
      this.sendInput({ type: 'tick', nowMs: this.timeMs });
    }
    this.offset = exitOffset;
    return this;
  }

  /** Discards the state, except for the memory that the engine last asked to save. */
  restartProcess(): this {
    const memory = this.getEffects('save_memory').at(-1)?.memory ?? null;
    this.state = createEngineState(JSON.parse(JSON.stringify(memory)) as EngineMemory | null);
    return this;
  }

  private sendInput(input: EngineInput): this {
    const { state, effects } = updateEngine(this.state, input, this.context);
    this.state = state;
    this.effects.push(...effects);
    return this;
  }
}
