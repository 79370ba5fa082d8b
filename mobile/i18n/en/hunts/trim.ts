export const trim = {
  action: 'Trim hunt',
  title: 'Choose the part to keep',
  departures: {
    leftField: 'You left the field at {{time}}',
    stationary: 'You stopped at {{time}}',
  },
  instruction: 'Drag either end. Your finds stay.',
  erasure: {
    first: 'The first {{first}} will be erased.',
    last: 'The last {{last}} will be erased.',
    both: 'The first {{first}} and the last {{last}} will be erased.',
  },
  outcome: '{{erasure}} Your\u00a0finds\u00a0stay.',
  edges: {
    startMs: {
      name: 'Start',
      handle: 'Start time',
      earlier: 'Start earlier',
      later: 'Start later',
    },
    endMs: { name: 'End', handle: 'End time', earlier: 'End earlier', later: 'End later' },
  },
  dialog: {
    title: 'Trim this hunt?',
    message_zero: '{{erasure}} It goes from your backup and other phones too, for good.',
    message_one:
      '{{erasure}} One find or flag is pinned on that part. It stays in the hunt either way. Erase its pin if that’s your home, not a findspot.',
    message_other:
      '{{erasure}} {{count}} finds or flags are pinned on that part. They stay in the hunt either way. Erase their pins if that’s your home, not a findspot.',
    confirm_zero: 'Trim',
    confirm_one: 'Trim and erase pin',
    confirm_other: 'Trim and erase pins',
    keepPins_one: 'Trim and keep pin',
    keepPins_other: 'Trim and keep pins',
  },
  done: 'Hunt trimmed',
  failed: 'Couldn’t trim the hunt. Nothing was erased.',
  missingTrack: '{{hint}} You can trim the hunt once it’s here.',
  unreadableTrack: 'Nothing has been erased.',
} as const;
