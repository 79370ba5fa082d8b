import { expect, test } from 'vitest';

import { signInFormSchema } from '../signInSchemas';

test('normalizes the case and padding of an address', () => {
  expect(signInFormSchema.parse({ email: ' Digger@Example.COM\n' })).toEqual({
    email: 'digger@example.com',
  });
});

test.each([
  ['a blank address', '  ', 'Enter your email address.'],
  ['an incomplete domain', 'digger@example', 'Enter a full address, like you@example.com.'],
  ['a comma in the domain', 'digger@example,com', 'Enter a full address, like you@example.com.'],
  ['a long address', `${'a'.repeat(250)}@example.com`, 'An address can have up to 254 characters.'],
])('refuses %s', (_description, email, expectedMessage) => {
  expect(signInFormSchema.safeParse({ email }).error.issues[0].message).toBe(expectedMessage);
});
