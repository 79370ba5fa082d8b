export const contributions = {
  title: 'Anonymous contributions',
  on: 'On',
  off: 'Off',
  headline: 'Make your hunts count',
  introduction:
    'Add a few rounded figures from each hunt to the tally of ground searched and trash cleared. Never your name, trail, findspots, photos or notes.',
  switchLabel: 'Contribute my hunts',
  offHint: 'Off. Nothing is sent.',
  onHint: 'Starts with the next hunt you finish.',
  sentCount: '{{count, number}} sent from this phone',
  queuedCount: '{{count, number}} waiting',
  sample: {
    title: 'Exactly what’s sent',
    sources: {
      latestHunt: 'This sample uses your last hunt.',
      example: 'This sample uses a made-up hunt.',
    },
    fields: {
      lat: 'Latitude',
      lon: 'Longitude',
      month: 'Month',
      activeMinutes: 'Active minutes',
      areaM2: 'Square meters covered',
      findCount: 'Finds',
      trashCount: 'Pieces of trash',
      id: 'Random ID',
    },
    footer:
      'The position is the middle of your hunt, rounded on your phone to a square about {{distance}} across. It is sent without your sign-in.',
  },
  withdrawal: {
    heading: 'If you change your mind',
    title: 'Withdraw at any time',
    message:
      'Switching off stops uploads and deletes what you sent. You can do it from any phone you’re signed in on, even if you’ve lost the one that recorded the hunts.',
    pendingTitle: 'Deleting your contributions',
    pendingMessage: 'This finishes by itself once you’re online.',
    dialogTitle: 'Stop contributing?',
    dialogMessage: 'What you sent from any of your phones is deleted, and nothing more goes.',
    confirm: 'Stop and delete',
  },
} as const;
