export const hunts = {
  form: {
    tooLong: 'Use {{maxLength}} characters or fewer.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you typed hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  markers: {
    listTitle: '{{markerCount}} at this spot',
    viewFind: 'View find',
  },
  flag: {
    title: 'Flag',
    position: 'Position',
    note: 'Note',
    notePlaceholder: 'A deep signal, a spot to come back to…',
    saveNote: 'Save note',
    noteSaved: 'Note saved',
    logAsFind: 'Log as find',
    delete: 'Delete flag',
    deleteTitle: 'Delete this flag?',
    deleteMessage: 'Its position and note will be gone for good.',
    deleted: 'Flag deleted',
  },
} as const;
