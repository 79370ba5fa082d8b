export const recording = {
  ongoingNotification: {
    title: 'Hunt in progress',
    body: 'Furrow is recording your trail.',
  },
  stalledNotification: {
    title: 'Your trail isn’t recording',
    body: 'No good GPS position for a minute. Open Furrow to keep your hunt going.',
  },
} as const;
