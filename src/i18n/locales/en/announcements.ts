import { pluralizeEnglish } from '../../plurals';

/** Speech and notification texts. */
export const announcements = {
  formatMeters: (count: number): string => pluralizeEnglish(count, 'meter', 'meters'),
  formatKilometers: (count: number): string => pluralizeEnglish(count, 'kilometer', 'kilometers'),
  formatAlert: (type: string, distance: string): string => `${type} in ${distance}`,
  formatLimit: (limitKmh: number): string => `Limit ${limitKmh}`,
  formatUpcomingStep: (distance: string, action: string): string => `In ${distance}, ${action}`,
  rerouting: 'Finding a new route.',
  closureAvoided: 'The road ahead is closed. Taking a detour.',
  channels: { audible: 'Alerts with sound', silent: 'Silent alerts' },
  trackingActive: { title: 'Roadcue is on', body: 'Watching the road for cameras and events.' },
  trackingPaused: { title: 'Driving again?', body: 'Tap to turn camera alerts back on.' },
  trackingInterrupted: {
    title: 'No GPS signal',
    body: 'You may miss camera alerts. Tap to open Roadcue.',
  },
};
