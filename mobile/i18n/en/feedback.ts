export const feedback = {
  title: 'Send feedback',
  queuedCount_one: '1 waiting',
  queuedCount_other: '{{count}} waiting',
  topic: 'Topic',
  topics: { problem: 'Problem', idea: 'Idea', other: 'Other' },
  message: {
    label: 'Message',
    placeholders: {
      problem: 'What happened, and what did you expect?',
      idea: 'What would help you in the field?',
      other: 'What’s on your mind?',
    },
    hint: 'Sent from your account. Please leave findspots out.',
    missing: 'Write a few words first.',
  },
  diagnostics: {
    label: 'Attach diagnostics',
    hint: 'App version, phone and recent errors. Never a location.',
    title: 'What’s attached',
    appVersion: 'App version',
    deviceModel: 'Phone',
    systemVersion: 'System',
    recentErrors: 'Recent errors',
    noErrors: 'None',
  },
  send: 'Send',
  outcomes: {
    sending: { title: 'Sending…', message: 'Your message is saved. You don’t have to wait here.' },
    sent: { title: 'Thank you', message: 'Your message has reached us.' },
    queued: {
      title: 'Saved to send later',
      message: 'Furrow can’t be reached right now. Your message goes as soon as it can.',
    },
  },
} as const;
