import type { AlertType } from '../types/alerts';

/** The MaterialCommunityIcons glyph and the color of each type, on every surface. */
export const ALERT_SYMBOLS = {
  fixed: { glyph: 'cctv', color: '#6366f1' },
  mobile_fixed_spot: { glyph: 'camera-marker', color: '#9333ea' },
  average_speed: { glyph: 'camera-timer', color: '#0e7490' },
  red_light: { glyph: 'traffic-light', color: '#be123c' },
  fixed_camera: { glyph: 'camera', color: '#7c3aed' },
  mobile_radar: { glyph: 'radar', color: '#c026d3' },
  police_check: { glyph: 'police-badge', color: '#2563eb' },
  closure: { glyph: 'minus-circle', color: '#dc2626' },
  road_works: { glyph: 'traffic-cone', color: '#ea580c' },
  accident: { glyph: 'car-emergency', color: '#e11d48' },
  hazard: { glyph: 'alert', color: '#b45309' },
} as const satisfies Record<AlertType, { glyph: string; color: string }>;
