export const sites = {
  none: 'No site',
  picker: {
    title: 'Choose a site',
    search: 'Search, or name a new site',
    create: 'New site “{{name}}”',
  },
  notFound: {
    title: 'This site is gone',
    message: 'It was deleted, perhaps on another phone. Its hunts and finds are still in History.',
    action: 'Go to History',
  },
} as const;
