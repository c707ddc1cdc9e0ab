export const drive = {
  addEvent: 'Add event',
  mute: 'Mute',
  unmute: 'Unmute',
  recenter: 'Recenter',
  formatLimitLabel: (limitKmh: number): string => `Limit ${limitKmh} km/h`,
  formatSpeedLabel: (speedKmh: number | null, isOverspeed: boolean): string =>
    speedKmh === null
      ? 'Speed unknown'
      : `Speed ${speedKmh} km/h${isOverspeed ? ', over the limit' : ''}`,
  formatMoreAlerts: (count: number): string => `${count} more`,
  section: {
    title: 'Average speed zone',
    formatAverage: (averageKmh: number): string => `Average ${averageKmh} km/h`,
    formatAdvice: (advisedKmh: number): string => `Keep under ${advisedKmh} km/h`,
    formatRemainder: (distance: string): string => `${distance} left in this section`,
  },
  banners: {
    locationDenied: {
      title: 'Location is off',
      message: 'No speed and no camera alerts without it.',
    },
    locationApproximate: {
      title: 'Location is approximate',
      message: 'Camera alerts need precise location.',
    },
    trackingInterrupted: {
      title: 'No GPS signal',
      message: 'Alerts may be late until it returns.',
    },
    trackingPaused: { title: 'Paused while parked', message: 'Alerts resume when you drive off.' },
    camerasMissing: {
      title: 'No camera data here',
      message: 'Connect once to get alerts in this area.',
    },
    backgroundDenied: {
      title: 'Alerts stop when you leave the app',
      message: 'Allow location all the time to get them while it’s closed.',
    },
    notificationsDenied: {
      title: 'Notifications are off',
      message: 'You won’t see alerts over other apps.',
    },
    camerasOutdated: {
      title: 'Camera data may be outdated',
      message: 'New cameras may be missing. Connect to update.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Camera alerts work. Live reports and new routes don’t.',
    },
  },
  bannerActions: { allow: 'Allow', settings: 'Settings', resume: 'Resume', retry: 'Retry' },
  mapFailed: { title: 'The map didn’t load', message: 'Your speed and camera alerts still work.' },
  camera: {
    direction: 'Watches',
    source: 'Source',
    sourceNames: new Map([
      ['osm', 'OpenStreetMap'],
      ['drivers', 'A driver’s report'],
    ]),
    updated: 'Updated',
    unknownLimit: 'Limit unknown',
    anyDirection: 'All directions',
    compassDirections: [
      'Northbound traffic',
      'Northeast-bound traffic',
      'Eastbound traffic',
      'Southeast-bound traffic',
      'Southbound traffic',
      'Southwest-bound traffic',
      'Westbound traffic',
      'Northwest-bound traffic',
    ],
    notFound: { title: 'Camera not found', message: 'It was removed, or it isn’t in your area.' },
  },
  mapPoint: {
    title: 'Point on the map',
    routeHere: 'Route here',
    reportHere: 'Report here',
    formatTooFar: (distance: string): string =>
      `You can report within ${distance} of where you are.`,
  },
  onboarding: {
    skip: 'Not now',
    foregroundLocation: {
      titleStart: 'Know what’s',
      titleEnd: 'ahead',
      message: 'Roadcue uses your location to show your speed and warn you before every camera.',
      action: 'Allow location',
    },
    backgroundLocation: {
      titleStart: 'Alerts with the',
      titleEnd: 'screen off',
      message:
        'Roadcue uses your location even when the app is closed, to warn you of cameras and road events as you drive.',
      action: 'Allow all the time',
    },
    notifications: {
      titleStart: 'Never miss a',
      titleEnd: 'camera',
      message: 'While another app is open, each alert arrives as a notification with sound.',
      action: 'Allow notifications',
    },
  },
};
