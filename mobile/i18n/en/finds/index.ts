import { categories } from './categories';
import { form } from './form';

export const finds = {
  form,
  categories,
  untitled: '{{category}} {{findNumber}}',
  noPosition: 'No position',
  number: 'No. {{findNumber}}',
  sharedNumber: {
    message:
      'Two finds were No. {{findNumber}}. Mark the later bag {{findNumber}}{{findNumberSuffix}}.',
    view: 'View',
  },
  deep: '{{depth}} deep',
  fromWatch: 'from your watch',
  toComplete: 'To complete',
  age: {
    single_one: 'about 1 year',
    single_other: 'about {{years}} years',
    range_one: 'up to 1 year',
    range_other: 'up to {{years}} years',
  },
  photo: {
    label: 'Photo {{position}} of {{photoCount}}',
    viewer: 'Photos',
  },
  pin: {
    label: 'Pin',
    place: 'Place pin',
    move: 'Move pin',
    placeHint: 'Tap the map to place the pin.',
    moveHint: 'Tap the map, or hold and drag.',
    placeAtCenter: 'Place pin at map center',
    useMyPosition: 'Move pin to my position',
    confirm: 'Use this spot',
  },
  detail: {
    edit: 'Edit find',
    delete: 'Delete find',
    estAge: 'Estimated age',
    depth: 'Depth',
    weight: 'Weight',
    foundAt: 'Found',
    loggedOnWatch: 'Logged on your watch',
    findspot: 'Findspot',
    copyFindspot: 'Copy findspot',
    findspotCopied: 'Findspot copied',
    copyFailed: 'Couldn’t copy the findspot. Try again.',
    hunt: 'Hunt',
    addDetails: 'Add details',
    incompleteTitle: 'Quick find from your watch',
    incompleteMessage: 'Add a category, photos and details.',
  },
  deleteDialog: {
    title: 'Delete {{findLabel}}?',
    message: 'Its details, photos and findspot are deleted for good.',
    deleted: '{{findLabel}} deleted',
    failed: 'Couldn’t delete the find. Try again.',
  },
  notFound: {
    title: 'This find isn’t here',
    message: 'It may have been deleted, here or on another phone.',
    action: 'Go back',
  },
} as const;
