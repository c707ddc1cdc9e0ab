import type { AlertType } from '../../../types/alerts';

const alertTypes: Record<AlertType, string> = {
  fixed: 'Speed camera',
  mobile_fixed_spot: 'Mobile camera spot',
  average_speed: 'Average speed camera',
  red_light: 'Red light camera',
  fixed_camera: 'Fixed camera',
  mobile_radar: 'Mobile radar',
  police_check: 'Police check',
  closure: 'Closure',
  road_works: 'Road works',
  accident: 'Accident',
  hazard: 'Hazard',
};

export const common = {
  locale: 'en',
  decimalSeparator: '.',
  alertTypes,
  units: { meters: 'm', kilometers: 'km', kmh: 'km/h', minutes: 'min', hours: 'h', days: 'd' },
  justNow: 'just now',
  formatAge: (duration: string): string => `${duration} ago`,
  tabs: { drive: 'Drive', events: 'Events', profile: 'Profile' },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  loading: 'Loading',
  retry: 'Try again',
  save: 'Save',
  saveFailed: 'Couldn’t save on this phone. Free up some storage.',
};
