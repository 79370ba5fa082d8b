export const overlays = {
  title: 'Old maps',
  add: 'Add an old map',
  addHint: 'Line it up in the web portal',
  kept_one: '{{count}} overlay is kept until you renew',
  kept_other: '{{count}} overlays are kept until you renew',
  downloading: 'Waiting for its image to download',
  portal: {
    title: 'Web portal',
    rowHint: 'Put old maps on your live map',
    heading: 'Walk the old map',
    introduction:
      'Lay a tithe map or an aerial photo over today’s fields, and see where you stand on it.',
    stepsTitle: 'How it works',
    steps: {
      signIn: { title: 'Open the portal', message: 'It’s easiest on a computer:' },
      align: {
        title: 'Line up your image',
        message: 'Upload it, then drag its corners until the hedges match.',
      },
      hunt: {
        title: 'Take it into the field',
        message: 'It arrives on your map by itself, and works without signal.',
      },
    },
    signInAs: 'Sign in as {{email}}',
    noEmail:
      'The portal signs in by email, and this account has no verified address, so it can’t use the portal yet.',
    listTitle: 'Your overlays',
    unlock: 'Unlock with Furrow Pro',
    open: 'Open the portal',
    openFailed: 'The browser didn’t open. Type the address in yourself.',
  },
} as const;
