import { pluralizeEnglish } from '../../plurals';

export const route = {
  destination: 'Destination',
  formatCameraCount: (count: number): string =>
    count === 0 ? 'No cameras' : pluralizeEnglish(count, 'camera', 'cameras'),
  search: {
    prompt: 'Where to?',
    clearText: 'Clear text',
    home: { title: 'Home', prompt: 'Home address', edit: 'Change home address' },
    work: { title: 'Work', prompt: 'Work address', edit: 'Change work address' },
    addAddress: 'Add an address',
    savedPlaceHint: 'Find it once, then get there in one tap. It stays on this phone.',
    removeAddress: 'Remove address',
    removeQuestion: 'Remove this address?',
    recent: 'Recent',
    clear: 'Clear',
    clearDialog: { title: 'Clear recent places?', message: 'Home and Work stay saved.' },
    empty: { title: 'Find your way', message: 'Type an address, a place or coordinates.' },
    noResults: {
      title: 'Nothing found',
      message: 'Check the spelling, or try only the street name.',
    },
  },
  preview: {
    routes: 'Routes',
    fastest: 'Fastest',
    go: 'Go',
    closure: {
      title: 'Closure reported on this route',
      message: 'Other drivers haven’t confirmed it yet.',
    },
  },
  errors: {
    offline: {
      title: 'Route needs connection',
      message: 'Camera alerts keep working. Try again when you’re online.',
    },
    no_position: { title: 'Where are you?', message: 'Allow location, or wait for a GPS signal.' },
    no_map: {
      title: 'Routes aren’t available yet',
      message: 'The road map isn’t ready. Try again later.',
    },
    outside_map: {
      title: 'Outside the map',
      message: 'Roadcue has no roads for you or this place yet.',
    },
    no_route: { title: 'No route found', message: 'No open road leads there. Try a point nearby.' },
    server_error: {
      title: 'Something went wrong',
      message: 'It’s on our side. Try again in a moment.',
    },
  },
  guidance: {
    then: 'Then',
    end: 'End',
    done: 'Done',
    arrived: 'You’ve arrived',
    rerouting: { title: 'Rerouting…', message: 'Finding a new way from here.' },
    offRoute: {
      title: 'Off the route',
      message: 'Head back to it. We’ll keep trying for a new one.',
    },
    formatExit: (exitNumber: number): string => `Exit ${exitNumber}`,
    formatLanesLabel: (laneNumbers: number[], laneCount: number): string =>
      `Use lane ${laneNumbers.join(' or ')} of ${laneCount}, from the left`,
  },
};
