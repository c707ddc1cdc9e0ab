import { Asset } from 'expo-asset';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { simulatorStore } from '../simulator/simulatorStore';
import { systemUiStore } from '../simulator/systemUiStore';
import { useClockText } from './useClockText';

const APP_ICON_URI = Asset.fromModule(require('../../assets/images/icon.png')).uri;

/** Covers the app while it is in the background, and shows its notifications. */
export function LockScreen(): ReactNode {
  const clockText = useClockText();
  const notifications = useStore(systemUiStore, (state) => state.notifications);
  return (
    <section className="lock-screen" aria-label="Lock screen">
      <div className="lock-time">{clockText}</div>
      <ul className="notifications" aria-label="Notifications">
        {notifications.map(({ id, title, body }) => (
          <li key={id}>
            <img src={APP_ICON_URI} alt="" />
            <div>
              <strong>{title}</strong>
              <p>{body}</p>
            </div>
          </li>
        ))}
      </ul>
      <button onClick={() => simulatorStore.setState({ isInBackground: false })}>
        Return to Roadcue
      </button>
    </section>
  );
}
