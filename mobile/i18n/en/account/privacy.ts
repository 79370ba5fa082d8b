export const privacy = {
  title: 'Privacy',
  headline: 'Your findspots are yours',
  introduction:
    'Furrow has no ads, no tracking and no public map. Your personal and location data are never sold.',
  collectedTitle: 'What we collect, and why',
  collected: {
    location: {
      title: 'Location',
      message:
        'Your trails, findspots, flags and boundaries, to draw your maps and back them up. Trails are recorded only during a hunt. A contribution, if you opt in, has a rounded position.',
    },
    userContent: {
      title: 'Your content',
      message:
        'Finds, photos, notes, permissions and overlays, to keep them in step across your phones. Also any feedback you send.',
    },
    contactInfo: {
      title: 'Contact info',
      message:
        'Your email address, to sign you in. Your name and a landowner’s name and contact, when you put them on a permission.',
    },
    identifiers: {
      title: 'Identifiers',
      message:
        'An account ID, and a random ID for this phone so that two phones never record the same hunt. No advertising ID.',
    },
    purchases: {
      title: 'Purchases',
      message: 'Your store’s record of a Pro subscription, to unlock it. We never see your card.',
    },
    usageData: {
      title: 'Usage data',
      message: 'When you last synced and your app version, to keep sync working. Nothing more.',
    },
    diagnostics: {
      title: 'Diagnostics',
      message:
        'App version, phone model and the kinds of recent errors, to fix problems. Only when you attach them to feedback.',
    },
  },
  recipientsTitle: 'Who else sees anything',
  recipients: {
    landowners: {
      title: 'Landowners',
      message:
        'Only a request, hunt summary or report that you preview and send. A summary or report has no findspots.',
    },
    mapbox: {
      title: 'Mapbox',
      message:
        'It supplies the map, so it sees your IP address and which map tiles you load or download. That shows the area you look at, but not your trails or finds.',
    },
    wearOs: {
      title: 'Google, with a Wear OS watch',
      message:
        'Out of Bluetooth range, Wear OS may relay your watch’s flags and finds, with their positions, through Google’s servers.',
    },
    stores: {
      title: 'Apple and Google',
      message: 'They handle Pro payments, and your sign-in if you choose theirs.',
    },
  },
  choicesTitle: 'Your choices',
  deleteAccount: 'Delete your account',
  deleteAccountHint: 'Erased for good after {{days}} days',
} as const;
