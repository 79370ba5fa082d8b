/** Replaces the phone's near-black background, because an OLED pixel is off only at pure black. */
export const DISPLAY_BLACK = '#000000';

export const ITEM_TONES = { flag: 'flag', find: 'accent', trash: 'trash' } as const;
