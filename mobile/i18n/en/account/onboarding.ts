export const onboarding = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  skip: 'Not now',
  requestFailed: 'Your phone couldn’t ask for that. Try again, or skip it for now.',
  welcome: {
    title: 'Know every step.\nKeep every find.',
    message: 'See the ground you’ve covered and log finds in three taps, with or without signal.',
    action: 'Get started',
  },
  privacy: {
    title: 'Your findspots stay yours',
    message:
      'No public map, no feed, no ads. Your hunts stay on your phone and in your own account until you choose to share.',
    action: 'Continue',
  },
  location: {
    title: 'See where you’ve been',
    message:
      'Furrow uses your location to draw your trail and pin each find. Keep precise location on.',
    action: 'Allow location',
  },
  background: {
    title: 'Record from your pocket',
    message:
      'Allow location all the time to keep your trail going with the screen off. It stops when you end the hunt.',
    action: 'Allow all the time',
  },
  camera: {
    title: 'Photograph each find',
    message:
      'Add up to six photos, fresh from the soil. Furrow removes the location from every photo.',
    action: 'Allow camera',
  },
} as const;
