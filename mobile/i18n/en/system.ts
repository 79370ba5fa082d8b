/** Text that the operating system shows for the app. */
export const system = {
  channelNames: { recording: 'Recording alerts', deadlines: 'Reporting deadlines' },
} as const;
