export const auth = {
  signIn: {
    title: 'Sign in to Furrow',
    message: 'New or returning, your hunts and finds are backed up to your own account.',
    sendLink: 'Email me a link',
    linkSent: 'Tap the link in the email to sign in. It works once, for {{minutes}} minutes.',
  },
  restore: {
    action: 'Restore account',
    deadline: '{{time}} on {{date}}',
    title: 'Get your hunts back',
    message:
      'Deleted your account in the last {{days}} days? Sign in as you used to and it’s restored.',
    sendLink: 'Email me a restore link',
    linkSent:
      'Tap the link in the email to restore your account. It works once, for {{minutes}} minutes.',
  },
  email: {
    label: 'Email',
    placeholder: 'you@example.com',
    missing: 'Enter your email address.',
    invalid: 'Enter a full address, like you@example.com.',
    tooLong: 'An address can have up to {{maxLength}} characters.',
  },
  providers: {
    separator: 'or',
    google: 'Google',
    apple: 'Apple',
    continueWithGoogle: 'Continue with Google',
    canceled: 'Sign-in with {{provider}} was canceled.',
    failed:
      'Couldn’t sign in with {{provider}}. Check your signal and try again, or use your email.',
  },
  checkMail: {
    title: 'Check your email',
    sentTo: 'Sent to',
    hint: 'Nothing yet? Look in your spam folder.',
    resend: 'Send it again',
    resent: 'A new link is on its way.',
    changeAddress: 'Use another address',
  },
  expired: {
    title: 'Please sign in again',
    message: 'Your session has ended. Everything you logged is still on this phone.',
    recording: 'Your hunt is still recording',
    waiting: 'Your hunt is waiting for you',
    huntMessage: 'Sign in to the same account to get back to it.',
    endHunt: 'End hunt',
    endHuntTitle: 'End this hunt?',
    endHuntMessage: 'It’s saved on this phone, and will be in History when you sign in.',
  },
  deleted: {
    title: 'Account deleted',
    message: 'You can restore it until {{deadline}}. After that it’s erased for good.',
    purgedMessage: 'The time to restore it has passed. Signing in starts a new account.',
    copyMessage: 'This phone still has a copy of its hunts and finds.',
    erase: 'Erase the copy',
    eraseTitle: 'Erase this phone’s copy?',
    eraseMessage: 'Its hunts, finds, photos and offline maps are removed from this phone.',
    eraseConfirm: 'Erase it',
    eraseFailed: 'Couldn’t erase the copy. Try again.',
  },
  verify: {
    pending: 'Signing you in…',
    backToApp: 'Back to Furrow',
    backToSignIn: 'Back to sign-in',
    createAccount: 'Start a new account',
    stillSignedIn: 'You’re still signed in as {{name}}, so there’s nothing you need to do.',
    deletedTitle: 'This account was deleted',
    deletedMessage: 'You can restore it, with its hunts and finds, until {{deadline}}.',
    confirmTitle: 'Is this your account?',
    confirmMessage:
      'This link wasn’t asked for on this phone. Whoever owns the account can see what you log in it.',
    confirm: 'Yes, sign in',
    switchTitle: 'Switch accounts?',
    switchMessage: 'This signs out {{name}}. Its hunts and finds stay on this phone.',
    switchEndsHunt: 'Your hunt will be ended and saved.',
    switch: 'Switch accounts',
    replaceTitle: 'Start a new account?',
    replaceMessage:
      'Your earlier account was deleted for good. Starting again erases its copy from this phone.',
    replace: 'Erase and start again',
    emailTitle: 'Confirm your email',
    emailMessage:
      'Google doesn’t run this mailbox, so we check it once with a link. After that, either way gets you in.',
    nextAccount: 'Sign in as',
  },
  failures: {
    offline: {
      title: 'No connection',
      message: 'Signing in needs signal or Wi-Fi. Try again when you have some.',
    },
    linkExpired: {
      title: 'Link expired',
      message: 'A sign-in link works for {{lifetimeMinutes}} minutes. Ask for a new one.',
    },
    linkUsed: {
      title: 'Link already used',
      message: 'A sign-in link works once. Ask for a new one.',
    },
    linkInvalid: {
      title: 'Link not valid',
      message: 'It may be old, or part of it was cut off. Ask for a new one.',
    },
    providerRefused: {
      title: 'Couldn’t confirm it’s you',
      message: 'Go back and try again, or sign in with your email.',
    },
    accountNotFound: {
      title: 'No account to restore',
      message: 'It may be under another address, or it was deleted over {{restoreDays}} days ago.',
    },
    rateLimited: {
      title: 'Too many tries',
      message: 'Wait {{retryAfterMinutes}} min, then try again.',
    },
    unknown: {
      title: 'Something went wrong',
      message: 'That didn’t work this time. Try again in a moment.',
    },
  },
} as const;
