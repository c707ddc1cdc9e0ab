import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { systemUiStore } from '../simulator/systemUiStore';

const ICONS = { speech: 'chatbubble', tone: 'musical-note', simulator: 'construct' } as const;

export function ActivityLog(): ReactNode {
  const activities = useStore(systemUiStore, (state) => state.activities);
  return (
    <section>
      <h2>Voice and tones</h2>
      <ul className="log">
        {activities.length === 0 && <li className="muted">What the app says is listed here.</li>}
        {activities.map(({ id, kind, text }) => (
          <li key={id} className={kind === 'speech' ? undefined : 'muted'}>
            <Ionicons name={ICONS[kind]} size={12} color="currentColor" aria-hidden /> {text}
          </li>
        ))}
      </ul>
    </section>
  );
}
