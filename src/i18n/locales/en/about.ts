export const about = {
  appName: 'Roadcue',
  tagline: 'Know what’s ahead',
  title: 'About',
  formatVersion: (version: string): string => `Version ${version}`,
  contact: 'Contact us',
  licenses: 'Open source licenses',
  linkFailed: 'No app on this phone can open that link.',
  safetyNote:
    'Road signs always come first. Some countries don’t allow camera warnings, so check the local law.',
  credits: {
    title: 'Map data',
    openStreetMap: {
      title: '© OpenStreetMap contributors',
      subtitle: 'Roads, places and cameras, under the ODbL',
    },
    yandex: { title: '© Yandex', subtitle: 'The map. Yandex Maps terms of use' },
    countries: { title: 'World countries', subtitle: 'Country positions, under the ODbL' },
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        title: 'Your location',
        text: 'Speed and alerts are worked out on your phone, also while the app is closed. Your position goes to our server to find nearby events, places and routes, and to check a report or a vote. We keep no history of where you drive.',
      },
      {
        title: 'Your reports',
        text: 'Other drivers see what you report, where and when, with your comment and nickname. Your votes and reactions show only as totals.',
      },
      {
        title: 'Your account',
        text: 'You don’t need one for alerts and routes. If you sign in, we keep your email address or Google id, your nickname and your settings. Other drivers never see your address.',
      },
      {
        title: 'On this phone only',
        text: 'Home, Work, recent destinations and the drivers you hide are stored on this phone and nowhere else.',
      },
      {
        title: 'Other companies',
        text: 'Yandex draws the map, so it receives the area you look at, under its own terms. Google is involved only if you sign in with it. Roadcue has no ads and no analytics of its own.',
      },
      {
        title: 'Deleting your data',
        text: 'Delete account, in Profile, removes your account, settings, votes and reactions at once. Your reports stay until they expire, without your name.',
      },
    ],
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen couldn’t open. Your settings and reports are safe.',
  },
  notFound: {
    title: 'Wrong turn',
    message: 'This link doesn’t lead anywhere in Roadcue.',
    action: 'Back to the map',
  },
};
