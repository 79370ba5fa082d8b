import { expect, test } from 'vitest';

import { phoneMessageSchema, watchHuntStateSchema } from '../phoneMessage';
import { watchMessageSchema } from '../watchMessage';
import { huntStatuses, phoneMessages, watchMessages } from './messageCases.json';

// The Apple Watch app's Swift tests decode and encode the same messages.
test.each(Object.entries(watchMessages))('parses %s unchanged', (_name, message) => {
  expect(watchMessageSchema.parse(message)).toStrictEqual(message);
});

test.each(Object.entries(phoneMessages))(
  'parses a phone message with %s unchanged',
  (_name, message) => {
    expect(phoneMessageSchema.parse(message)).toStrictEqual(message);
  },
);

test('publishes only the hunt statuses that the Apple Watch app decodes', () => {
  expect(watchHuntStateSchema.shape.hunt.unwrap().shape.status.options).toEqual(huntStatuses);
});
