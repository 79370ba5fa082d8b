import { about } from './about';

export const more = {
  about,
  sections: { preferences: 'Preferences', app: 'The app' },
  units: {
    title: 'Units',
    subtitle: 'For trails, depths and weights.',
    names: { metric: 'Metric', imperial: 'Imperial' },
    examples: {
      metric: 'Meters, hectares, grams',
      imperial: 'Feet, acres, ounces',
    },
  },
  unreadableRecords: {
    title_one: '1 saved entry couldn’t be opened',
    title_other: '{{count}} saved entries couldn’t be opened',
    message: 'Nothing has been deleted. Keep Furrow installed, and check for an update.',
  },
  privacyPromise: 'Your findspots are yours. No ads, and nothing is shared unless you say so.',
} as const;
