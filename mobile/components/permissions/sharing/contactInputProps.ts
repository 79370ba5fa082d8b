/** The email keyboard also has the digits and the plus sign of a phone number. */
export const CONTACT_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;
