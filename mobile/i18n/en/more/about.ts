export const about = {
  title: 'About Furrow',
  version: 'Version {{appVersion}}',
  principlesTitle: 'What we promise',
  principles: {
    durability: {
      title: 'Nothing logged is lost',
      message: 'Everything saves to your phone first, signal or not, and syncs when it can.',
    },
    accuracy: {
      title: 'The figures are honest',
      message: 'GPS jumps are dropped, pauses aren’t counted, and no weight is guessed.',
    },
    privacy: {
      title: 'Findspots stay private',
      message: 'No leaderboards, no feed and no ads. Nothing is shared unless you say so.',
    },
  },
  creditsTitle: 'Made with',
  credits: {
    maps: { label: 'Maps', value: '© Mapbox, © OpenStreetMap' },
    fonts: { label: 'Type', value: 'Inter Tight, DM Sans' },
    icons: { label: 'Icons', value: 'Ionicons' },
    frameworks: { label: 'Open source', value: 'React Native, Expo' },
  },
} as const;
