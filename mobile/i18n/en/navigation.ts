export const navigation = {
  tabs: { map: 'Map', history: 'History', progress: 'Progress', more: 'More' },
  logFind: 'Log find',
  notFound: {
    title: 'Nothing at this spot',
    message: 'That link doesn’t lead anywhere in Furrow. It may be old or incomplete.',
    action: 'Back to Furrow',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Furrow couldn’t show this screen. Your saved hunts and finds are still on your phone.',
  },
  startupFailed: {
    title: 'Couldn’t open your logbook',
    message:
      'Nothing has been deleted. Check that your phone has free space and that Furrow is up to date, then try again.',
  },
} as const;
