import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CAMERA_KINDS } from '../../src/types/alerts';
import type { CameraKind } from '../../src/types/api';
import type { DriveSimulator } from '../simulator/DriveSimulator';
import { reportEventAhead } from '../simulator/secondDriver';
import { simulatorStore } from '../simulator/simulatorStore';
import { logError } from '../simulator/systemUiStore';
import { Toggle } from './Toggle';

const MAX_SPEED_KMH = 140;
const FAST_PLAYBACK_RATE = 4;
const CAMERA_LABELS: Record<CameraKind, string> = {
  fixed: 'Speed',
  mobile_fixed_spot: 'Mobile',
  average_speed: 'Section',
  red_light: 'Red light',
};

export function DriveControls({ simulator }: { simulator: DriveSimulator }): ReactNode {
  const isPlaying = useStore(simulatorStore, (state) => state.isPlaying);
  const speedKmh = useStore(simulatorStore, (state) => state.speedKmh);
  const isFast = useStore(simulatorStore, (state) => state.playbackRate > 1);

  return (
    <section>
      <h2>Drive simulator</h2>
      <div className="transport">
        <button
          className="play-button"
          aria-label={isPlaying ? 'Stop the car' : 'Drive on'}
          onClick={() => simulatorStore.setState({ isPlaying: !isPlaying })}
        >
          <Ionicons name={isPlaying ? 'pause' : 'play'} size={20} color="white" />
        </button>
        <label>
          {speedKmh} km/h
          <input
            type="range"
            max={MAX_SPEED_KMH}
            value={speedKmh}
            onChange={({ target }) => simulatorStore.setState({ speedKmh: target.valueAsNumber })}
          />
        </label>
        <button
          aria-pressed={isFast}
          onClick={() => simulatorStore.setState({ playbackRate: isFast ? 1 : FAST_PLAYBACK_RATE })}
        >
          {FAST_PLAYBACK_RATE}× time
        </button>
      </div>
      <h3>Jump to a camera</h3>
      <div className="button-row">
        {CAMERA_KINDS.map((kind) => (
          <button key={kind} onClick={() => simulator.approachCamera(kind).catch(logError)}>
            {CAMERA_LABELS[kind]}
          </button>
        ))}
      </div>
      <h3>On the road</h3>
      <div className="button-grid">
        <button onClick={() => simulator.leaveRoute().catch(logError)}>Leave the route</button>
        <button onClick={() => reportEventAhead(simulator).catch(logError)}>Add event ahead</button>
        <Toggle label="Second driver" icon="people" stateKey="isSecondDriverActive" />
        <Toggle label="Car screen" icon="car-sport" stateKey="isCarConnected" />
      </div>
    </section>
  );
}
