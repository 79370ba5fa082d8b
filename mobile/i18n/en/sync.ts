export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  statusButton: 'Sync status: {{status}}',
  statuses: {
    synced: 'Synced',
    syncing: 'Syncing',
    waiting: 'Waiting',
    offline: 'Offline',
    failed: 'Sync failed',
  },
  summaries: {
    synced: {
      title: 'Everything is backed up',
      message: 'Sign in on any phone to get your hunts, trails, finds and photos back.',
    },
    syncing: {
      title: 'Syncing',
      message: 'You can keep using Furrow while it works.',
    },
    waiting: {
      title: 'Waiting to sync',
      message: 'Furrow tries again by itself, or you can sync now.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Everything is saved on this phone, and syncs when you have signal.',
    },
    problems: {
      title: 'Some things didn’t sync',
      message: 'They’re listed below with what to do. The rest syncs as usual.',
    },
    storage: {
      title: 'Sync couldn’t save',
      message: 'Free up some space on your phone, then sync again.',
    },
    restoring: {
      title: 'Checking your backup',
      message:
        'Furrow is comparing this phone with your backup, and filling in whatever either one is missing.',
    },
    updateNeeded: {
      title: 'Update Furrow to sync',
      message:
        'This version is too old to sync. Everything is saved on this phone, and syncs once you update.',
    },
    intercepted: {
      title: 'Can’t get through',
      message:
        'Everything is saved on this phone. If this Wi-Fi has a sign-in page, open it, or try another network.',
    },
    busy: {
      title: 'The server is busy',
      message: 'Everything is saved on this phone, and Furrow tries again in a moment.',
    },
    server: {
      title: 'Sync didn’t finish',
      message:
        'The server had a problem. Everything is saved on this phone, and Furrow keeps trying.',
    },
  },
  notices: {
    deferredFiles: {
      title_one: '1 older file is kept online',
      title_other: '{{amount}} older files are kept online',
      message: 'Older photos and trails download when you open them, or on Wi-Fi if there’s room.',
    },
    lowSpace: {
      title: 'Your phone is low on space',
      message_one:
        '1 file stays online, to leave room for new photos. Free up some space to download it.',
      message_other:
        '{{amount}} files stay online, to leave room for new photos. Free up some space to download them.',
    },
    newerRecords: {
      title_one: '1 item needs a newer Furrow',
      title_other: '{{amount}} items need a newer Furrow',
      message:
        'Another phone has a newer version. Nothing is lost: update Furrow to see everything here.',
    },
  },
  photo: {
    downloading: 'Downloading photo…',
    missing: 'Photo not on this phone yet',
    notUploaded: 'Photo not on this phone',
    unreadable: 'Couldn’t open this photo',
    remove: {
      action: 'Remove this photo',
      title: 'Remove this photo?',
      message:
        'If the phone that took it was signed out or lost before backing up, the photo is gone. If that phone still has it, this deletes it there too.',
      confirm: 'Remove',
    },
  },
  fetchHints: {
    downloading: 'It’s downloading now.',
    available: 'Its file may be damaged.',
    offline: 'It downloads when you have signal.',
    notUploaded: 'It isn’t in your backup. If another phone has it, sync that phone.',
    lowSpace: 'Free up some space on your phone to download it.',
    failed: 'It didn’t download. Furrow tries again at the next sync.',
  },
  lastSynced: 'Last synced {{time}}',
  neverSynced: 'This phone hasn’t synced yet',
  sections: { problems: 'Needs attention', waiting: 'Waiting', backedUp: 'Backed up' },
  totals: { hunts: 'Hunts', finds: 'Finds', photos: 'Photos' },
  records: {
    flag: 'Flag',
    permission: 'Permission',
    preferences: 'Settings',
    deleted: {
      hunt: 'Deleted hunt',
      find: 'Deleted find',
      flag: 'Deleted flag',
      overlay: 'Deleted overlay',
      permission: 'Deleted permission',
      preferences: 'Settings',
      site: 'Deleted site',
    },
  },
  files: {
    image: 'Image',
    track: 'Trail',
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
  },
  pending: {
    changes: 'Changes to send',
    concurrentTrack:
      'Also changed on another phone. The trails are combined once the hunt has ended and both phones have synced.',
    upload: '{{files}} to upload',
    download: '{{files}} to download',
    notUploaded: '{{files}} missing from your backup',
    transferFailed: '{{files}} didn’t transfer. Furrow keeps trying.',
    quotaExceeded:
      '{{files}} kept on this phone: your online backup is full. Delete finds you don’t need to make room.',
    fileRefused: '{{files}} refused as damaged or too large.',
  },
  rejections: {
    limit_exceeded: '{{field}}: over the limit. Edit it to sync.',
    invalid_text: '{{field}}: a character can’t be stored. Retype it to sync.',
    invalid_date: 'Its date is out of range. Check your phone’s date and time.',
    not_allowed: 'The server doesn’t allow this change. It stays on this phone.',
    pro_required: 'Kept on this phone. Restore your Pro purchase to back it up again.',
    quota_exceeded:
      'Kept on this phone: your online backup is full. Delete others like it to make room.',
    invalid_record: 'The server couldn’t read it. Update Furrow, then sync again.',
  },
  fields: {
    title: 'Title',
    notes: 'Notes',
    note: 'Note',
    siteName: 'Site name',
    estAge: 'Estimated age',
    other: 'One of its details',
  },
  pull: { pull: 'Pull to sync', release: 'Release to sync', syncing: 'Syncing…' },
  refresh: {
    offline: 'You’re offline. Everything is saved on this phone.',
    failed: 'Couldn’t sync. Everything is saved on this phone.',
  },
  firstPull: {
    title: 'Used Furrow before?',
    huntsAndFinds: {
      loading: 'Getting your hunts and finds…',
      message: 'Your earlier hunts and finds appear once this phone has synced.',
    },
    permissions: {
      loading: 'Getting your permissions…',
      message: 'Your earlier permissions appear once this phone has synced.',
    },
  },
} as const;
