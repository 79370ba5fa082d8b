export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  save: 'Save',
  tryAgain: 'Try again',
  undo: 'Undo',
  openSettings: 'Open Settings',
  saveFailed: 'Couldn’t save that. Free up some space on your phone and try again.',
} as const;
