import { auth } from './auth';
import { onboarding } from './onboarding';
import { privacy } from './privacy';

export const account = {
  privacy,
  onboarding,
  auth,
  title: 'Account',
  kinds: { email: 'Email account', google: 'Google account', apple: 'Apple account' },
  caption: 'With Furrow since {{month}}',
  stats: { hunts: 'Hunts', finds: 'Finds', photos: 'Photos' },
  sections: { data: 'Your data', phone: 'This phone', leaving: 'Leaving Furrow' },
  signOut: {
    action: 'Sign out',
    hint: 'Your hunts and finds are kept',
    title: 'Sign out?',
    message: 'Your hunts and finds will be here when you sign in again.',
    endsHunt:
      'Your hunt will be ended. It’s saved only on this phone until you sign in here again.',
    unsynced:
      'Some changes aren’t backed up. They stay only on this phone until you sign in here again.',
  },
  deletion: {
    action: 'Delete account',
    hint: 'You have {{days}} days to change your mind',
    title: 'Delete your account?',
    message:
      'This phone’s copy is erased now. You can restore the account for {{days}} days, then it’s gone for good.',
    endsHunt: 'Your hunt will be ended. Anything not backed up will be lost, even if you restore.',
    unsynced: 'Some changes aren’t backed up. They will be lost, even if you restore.',
    subscription: 'This doesn’t cancel Furrow Pro. Cancel it in your app store.',
    backUp: 'Back up first',
    backUpFailed: 'Couldn’t finish backing up. Check your signal, or see More › Sync.',
    failed: 'Couldn’t confirm the deletion. Check your signal and try again.',
  },
} as const;
