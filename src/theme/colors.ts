import type { ColorScheme } from '../types/common';

const dark = {
  background: '#0a0b14',
  surface: '#111320',
  surfaceInset: '#1a1d2e',
  outline: '#262946',
  foreground: '#e2e8f0',
  foregroundMuted: '#94a3b8',
  /** Route, cursor and selection. */
  brand: '#6366f1',
  /** Background under `onFill` text. */
  brandFill: '#4f46e5',
  brandFillStrong: '#3730a3',
  brandText: '#818cf8',
  brandTint: '#1b1d3d',
  danger: '#f87171',
  dangerFill: '#dc2626',
  dangerHalo: 'rgba(220, 38, 38, 0.3)',
  dangerTint: '#351c27',
  /** Text on `dangerTint`. */
  dangerText: '#f87171',
  caution: '#fbbf24',
  positive: '#10b981',
  onFill: '#ffffff',
  signText: '#0a0b14',
  controlTrack: '#475069',
  routeAlternative: '#64748b',
  radarFill: 'rgba(99, 102, 241, 0.08)',
  radarOutline: 'rgba(99, 102, 241, 0.4)',
  scrim: 'rgba(2, 3, 8, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof dark;

const light: Colors = {
  background: '#f8f8fd',
  surface: '#ffffff',
  surfaceInset: '#f0f0f8',
  outline: '#e5e7eb',
  foreground: '#1a1b2e',
  foregroundMuted: '#4b5563',
  brand: '#6366f1',
  brandFill: '#4f46e5',
  brandFillStrong: '#3730a3',
  brandText: '#4f46e5',
  brandTint: '#eaeafd',
  danger: '#dc2626',
  dangerFill: '#dc2626',
  dangerHalo: 'rgba(220, 38, 38, 0.3)',
  dangerTint: '#fde8e8',
  dangerText: '#b91c1c',
  caution: '#b45309',
  positive: '#047857',
  onFill: '#ffffff',
  signText: '#0a0b14',
  controlTrack: '#a3a9ba',
  routeAlternative: '#94a3b8',
  radarFill: 'rgba(99, 102, 241, 0.09)',
  radarOutline: 'rgba(99, 102, 241, 0.3)',
  scrim: 'rgba(26, 27, 46, 0.4)',
  shadow: 'rgba(26, 27, 46, 0.16)',
};

export const COLORS: Record<ColorScheme, Colors> = { dark, light };
