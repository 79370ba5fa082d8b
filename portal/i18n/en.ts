export const en = {
  common: {
    brand: 'Furrow',
    pro: 'Pro',
    loading: 'Loading…',
    retry: 'Try again',
    cancel: 'Cancel',
    loadFailed: 'That didn’t load',
    home: 'Back to the portal',
  },
  navigation: { overlays: 'Overlays', features: 'Pro features', signOut: 'Sign out' },
  notFound: { title: 'Nothing here', message: 'The page has moved, or the overlay was deleted.' },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved overlays are safe. The editor needs a browser with WebGL turned on.',
    reload: 'Reload',
  },
  landing: {
    title: 'Walk the old map',
    message:
      'Lay a tithe map or an aerial photo over today’s fields. It appears on your phone’s live map, with or without signal.',
    openOverlays: 'Go to your overlays',
  },
  features: {
    title: 'Everything in Furrow Pro',
    footnote:
      'Subscribe in the Furrow app, under More. Trails, finds and permissions are always free, and your findspots stay private.',
    items: {
      overlays: {
        title: 'Old map overlays',
        message: 'Find lost cottages, footpaths and field lines, and see where you stand on them.',
      },
      heatmap: {
        title: 'Coverage heatmap',
        message: 'See how often you passed over every 2 m of ground, and the gaps you left.',
      },
      tools: {
        title: 'Grid and measuring',
        message:
          'Work a 5, 10 or 25 m grid that stays put between visits. Measure any line or field.',
      },
      offline: {
        title: 'Offline areas',
        message: 'Download the map of up to five areas before you lose signal.',
      },
      compliance: {
        title: 'Reporting checks',
        message: 'A quiet notice when a find may need reporting where you detect.',
      },
      export: {
        title: 'Export everything',
        message: 'One zip with your finds as a spreadsheet, your trails as GPX, and every photo.',
      },
    },
  },
  signIn: {
    email: 'Email',
    placeholder: 'you@example.com',
    invalidEmail: 'Enter a full address, like you@example.com.',
    hint: 'Use the address that the app shows under More › Web portal.',
    sendLink: 'Email me a sign-in link',
    sentTitle: 'Check your email',
    sentMessage:
      'We sent a link to {{email}}. Open it in this browser. It works once, for {{minutes}} minutes.',
    restart: 'Send another link',
    expiredTitle: 'Please sign in again',
    expiredMessage:
      'Your session has ended. Leave this tab open and your changes will wait for you.',
  },
  verify: {
    title: 'You’re almost in',
    message: 'Finish signing in to the Furrow portal in this browser.',
    action: 'Sign in',
    failedTitle: 'Couldn’t sign you in',
  },
  locked: {
    free: {
      title: 'Overlays come with Furrow Pro',
      message: 'Subscribe in the Furrow app, under More, then come back to this page.',
    },
    lapsed: {
      title: 'Your Pro has ended',
      message:
        'Your overlays are kept. Renew in the Furrow app, under More, and they all come back.',
    },
    account:
      'You’re signed in as {{email}}. Already have Pro? Sign out, and use the address that the app shows under More › Web portal.',
    checkAgain: 'Check again',
  },
  list: {
    title: 'Your overlays',
    message: 'They reach your phone by themselves, and only you can see them.',
    add: 'New overlay',
    emptyTitle: 'No overlays yet',
    emptyMessage: 'Upload an old map or an aerial photo, and line it up with your fields.',
    details:
      '{{opacity, number(style: percent)}} opacity · {{updatedAt, datetime(dateStyle: medium)}}',
    edit: 'Edit {{name}}',
    delete: 'Delete {{name}}',
  },
  deletion: {
    title: 'Delete {{name}}?',
    message:
      'The overlay and its image are removed here and from your phone. This can’t be undone.',
    action: 'Delete overlay',
    done: 'Overlay deleted',
  },
  upload: {
    title: 'New overlay',
    prompt: 'Drop an old map or aerial photo here',
    choose: 'Choose an image',
    limits:
      'JPEG, PNG, WebP or TIFF, up to {{uploadMegabytes}} MB and {{uploadMegapixels}} megapixels.',
    tip: 'Larger images are scaled to {{imageSidePx, number}} pixels a side. Crop a big sheet to your site first to keep its detail.',
    sending: 'Uploading…',
    processing: 'Preparing your image…',
    refused: 'Couldn’t add {{fileName}}',
  },
  editor: {
    title: 'Line it up',
    back: 'Back to overlays',
    instructions: 'Drag the image into place, then its corners until the hedges and lanes match.',
    name: 'Name',
    nameMissing: 'Give the overlay a name.',
    nameTooLong: 'A name can have up to {{nameLength}} characters.',
    opacity: 'Opacity',
    percent: '{{fraction, number(style: percent)}}',
    site: 'Go to a site',
    sitePlaceholder: 'Your hunts and permissions',
    siteKinds: { hunt: 'Hunts', permission: 'Permissions' },
    unnamedSite: 'Unnamed site',
    bringImage: 'Bring image here',
    tooWide:
      'Zoom in to your site, then choose Bring image here. An overlay can be up to {{extentKm}} km across.',
    noBaseMap: 'The base map didn’t load.',
    mapboxLogo: 'Mapbox logo',
    save: 'Save overlay',
    saveFailed: 'Not saved yet',
    saved: 'Saved. It’s on its way to your phone.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    showImage: 'Show the whole image',
    lockImage: 'Lock the image to pan the map',
    undo: 'Undo the last move',
    handles: {
      topLeft: 'Top left corner',
      topRight: 'Top right corner',
      bottomRight: 'Bottom right corner',
      bottomLeft: 'Bottom left corner',
      move: 'Move image',
      rotate: 'Turn and resize image',
    },
    legend: {
      move: 'Moves the whole image',
      rotate: 'Turns and resizes it',
      lock: 'Holds it still while you pan the map',
      keys: 'Arrow keys nudge the last handle you used',
    },
    handleHint: 'Drag, or use the arrow keys. Hold Shift for bigger steps.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'This overlay has changes that aren’t saved.',
    action: 'Discard',
    cancel: 'Keep editing',
  },
  errors: {
    offline: 'Furrow can’t be reached. Check your connection and try again.',
    rate_limited: 'That’s too many tries for now. Wait a few minutes and try again.',
    unauthorized: 'Your session had ended. Try again once you’re signed in.',
    pro_required: 'Your Pro has ended. Renew it in the app, then try again.',
    not_found: 'This overlay has been deleted.',
    link_expired:
      'A link works for {{minutes}} minutes, and this one has expired. Ask for a new one.',
    link_used: 'This link has already been used. Ask for a new one.',
    link_invalid: 'This link isn’t valid. Part of it may be cut off. Ask for a new one.',
    account_deleted:
      'This account was deleted. You can restore it in the app within {{days}} days.',
    unsupported_media_type:
      'This file isn’t a JPEG, PNG, WebP or TIFF image, or it’s damaged. Save it as a JPEG and try again.',
    payload_too_large:
      'This file is over {{uploadMegabytes}} MB. Crop it or save it as a JPEG, and try again.',
    too_many_pixels:
      'This image is over {{uploadMegapixels}} megapixels. Crop it or scale it down, and try again.',
    image_too_complex:
      'This image is too big to open the way it was saved. Scale it down or save it as a standard (not progressive) JPEG, and try again.',
    quota_exceeded:
      'Your online storage is full. Delete overlays or finds you don’t need, and try again.',
    other: 'Something went wrong on our side. Try again in a moment.',
  },
} as const;
