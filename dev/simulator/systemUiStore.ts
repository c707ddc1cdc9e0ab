import { createStore } from 'zustand/vanilla';

import type { LocalNotification } from '../../src/platform/notifications';
import type { PermissionName } from '../../src/platform/permissions';

const MAX_ACTIVITY_COUNT = 50;

export interface Activity {
  id: number;
  kind: 'speech' | 'tone' | 'simulator';
  text: string;
}

/** What the simulated phone shows and plays outside the app's own screens. */
interface SystemUiState {
  /** Newest first. */
  activities: Activity[];
  /** Newest first. */
  notifications: LocalNotification[];
  permissionPrompt: { name: PermissionName; submitAnswer: (isAllowed: boolean) => void } | null;
  /** Applies to a narrow window; a wide one always shows the controls. */
  isControlPanelOpen: boolean;
}

export const systemUiStore = createStore<SystemUiState>(() => ({
  activities: [],
  notifications: [],
  permissionPrompt: null,
  isControlPanelOpen: false,
}));

export function logActivity(kind: Activity['kind'], text: string): void {
  systemUiStore.setState(({ activities }) => {
    const activity = { id: (activities[0]?.id ?? 0) + 1, kind, text };
    return { activities: [activity, ...activities].slice(0, MAX_ACTIVITY_COUNT) };
  });
}

export function logError(error: unknown): void {
  logActivity('simulator', error instanceof Error ? error.message : String(error));
}
