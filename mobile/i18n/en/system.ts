/** Text that the operating system shows for the app. */
export const system = {
  alertChannelName: 'Recording alerts',
} as const;
