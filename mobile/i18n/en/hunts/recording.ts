export const recording = {
  ongoingNotification: {
    title: 'Hunt in progress',
    body: 'Furrow records your trail, except while you’re paused.',
  },
  reminders: {
    notRecording: {
      title: 'Your trail isn’t recording',
      body: 'There’s no good GPS position. Open Furrow to keep your hunt going.',
    },
    notSaving: {
      title: 'Your trail isn’t being saved',
      body: 'Free up space on your phone, and don’t close Furrow.',
    },
    stillPaused: {
      title: 'Still paused?',
      body: 'You’re walking again, but your trail is on hold.',
    },
    leftField: {
      title: 'Still detecting?',
      body: 'It looks like you’ve left the field, and your hunt is still recording.',
    },
    stationary: {
      title: 'Still detecting?',
      body: 'You haven’t moved for half an hour, and your hunt is still recording.',
    },
  },
} as const;
