import { expect, test } from 'vitest';

import {
  PHONE_MESSAGE_LIMITS,
  phoneMessageSchema,
  phoneReminderSchema,
  watchHuntStateSchema,
} from '../phoneMessage';
import { MAX_CHUNK_FIX_COUNT, WATCH_ITEM_TYPES, watchMessageSchema } from '../watchMessage';
import cases from './cases/messages.json';

const MAX_MESSAGE_BYTE_COUNT = 32_000;

function getByteCount(message) {
  return Buffer.byteLength(JSON.stringify(message));
}

test.each(Object.entries(cases.watchMessages))('parses %s unchanged', (_name, message) => {
  expect(watchMessageSchema.parse(message)).toStrictEqual(message);
});

test.each(Object.entries(cases.version1WatchMessages))(
  'parses %s of version 1 unchanged',
  (_name, message) => {
    expect(watchMessageSchema.parse(message)).toStrictEqual(message);
  },
);

test.each(Object.entries(cases.phoneMessages))(
  'parses a phone message with %s unchanged',
  (_name, message) => {
    expect(phoneMessageSchema.parse(message)).toStrictEqual(message);
  },
);

test.each(Object.entries(cases.version1PhoneMessages))(
  'parses a phone message of version 1 with %s',
  (_name, { huntState, acknowledgements }) => {
    expect(phoneMessageSchema.parse({ huntState, acknowledgements })).toMatchObject({
      huntState: { ...huntState, protocolVersion: 1, nextFindNumber: null },
      acknowledgements,
    });
  },
);

test('keeps every key that a watch of version 1 requires', () => {
  const { huntState } = cases.version1PhoneMessages['every field'];

  expect(cases.phoneMessages['every field'].huntState).toMatchObject(huntState);
});

test('publishes only the hunt statuses that the Apple Watch app decodes', () => {
  expect(watchHuntStateSchema.shape.hunt.unwrap().shape.status.options).toEqual(cases.huntStatuses);
});

test('publishes only the reminder types that the Apple Watch app decodes', () => {
  expect(phoneReminderSchema.shape.type.options).toEqual(cases.reminderTypes);
});

test('keeps the largest fix chunk under 32 KB', () => {
  const fix = [1_800_000_000_123, -52.123456699999984, -179.12345669999988, 24.900000000000002];
  const chunk = {
    ...cases.watchMessages['a fix chunk'],
    fixes: Array(MAX_CHUNK_FIX_COUNT).fill(fix),
  };

  expect(getByteCount(chunk)).toBeLessThan(MAX_MESSAGE_BYTE_COUNT);
});

test('keeps the largest phone message under 32 KB', () => {
  const { recentItemCountPerType, openFlagCount, acknowledgementCount } = PHONE_MESSAGE_LIMITS;
  const { huntState, acknowledgements } = cases.phoneMessages['every field'];
  const message = {
    huntState: {
      ...huntState,
      recentItems: Array(recentItemCountPerType * WATCH_ITEM_TYPES.length).fill(
        huntState.recentItems[0],
      ),
      openFlags: Array(openFlagCount).fill(huntState.openFlags[0]),
    },
    acknowledgements: Array(acknowledgementCount).fill(acknowledgements[1]),
  };

  expect(getByteCount(message)).toBeLessThan(MAX_MESSAGE_BYTE_COUNT);
});
