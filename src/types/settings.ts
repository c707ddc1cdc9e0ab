import { z } from 'zod';

import { ALERT_TYPES } from './alerts';

export const CURSOR_IDS = [
  'arrow',
  'car',
  'racer',
  'truck',
  'rocket',
  'plane',
  'boat',
  'duck',
] as const;
export const LANGUAGES = ['en', 'ru'] as const;
export const THEME_MODES = ['auto', 'light', 'dark'] as const;
export const MAX_TOLERANCE_KMH = 20;

export type CursorId = (typeof CURSOR_IDS)[number];
export type Language = (typeof LANGUAGES)[number];
export type ThemeMode = (typeof THEME_MODES)[number];

/** Each field has a fallback, so one unreadable stored value does not reset the others. */
export const settingsSchema = z.object({
  // Synchronized with the account.
  isSoundEnabled: z.boolean().catch(true),
  isAlertVoiceEnabled: z.boolean().catch(true),
  isTurnVoiceEnabled: z.boolean().catch(true),
  toleranceKmh: z.int().min(0).max(MAX_TOLERANCE_KMH).catch(0),
  enabledTypes: z.array(z.enum(ALERT_TYPES)).catch([...ALERT_TYPES]),
  cursorId: z.enum(CURSOR_IDS).catch('arrow'),
  // Kept on the phone only.
  isMuted: z.boolean().catch(false),
  themeMode: z.enum(THEME_MODES).catch('auto'),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  hiddenDrivers: z.array(z.object({ id: z.string(), nickname: z.string() })).catch([]),
  hasCompletedOnboarding: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
