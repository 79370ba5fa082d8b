export const history = {
  tabs: { hunts: 'Hunts', finds: 'Finds' },
  inProgress: 'In progress',
  statuses: {
    recording: 'Recording',
    paused: 'Paused',
    interrupted: 'Interrupted',
    otherDevice: 'On another phone',
  },
  startedAt: 'Started {{day}} at {{time}}',
  otherFinds: '+{{otherCount}}',
  categoryFilter: 'Category',
  allCategories: 'All',
  search: {
    open: 'Search',
    placeholders: { hunts: 'Search hunts', finds: 'Search finds' },
  },
  noHunts: {
    title: 'Your logbook starts here',
    message: 'No hunts yet — start one from the map.',
    action: 'Go to the map',
  },
  noFinds: {
    title: 'No finds yet',
    message: 'Everything you log shows up here, from pull tabs to hammered silver.',
    action: 'Log your first find',
  },
  noResults: {
    huntsTitle: 'No hunts match',
    huntsMessage: 'Try a site name, a word from your notes or something you found.',
    findsTitle: 'No finds match',
    findsMessage: 'Try a title, a site name, a find number or a word from your notes.',
    categoryMessage: 'You’re only looking in {{category}}.',
    clearCategory: 'Show all categories',
  },
} as const;
