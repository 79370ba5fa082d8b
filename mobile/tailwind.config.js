/* global __dirname */
const path = require('node:path');

const { COLORS, FONT_FAMILIES, FONT_SIZES, RADII } = require('@furrow/theme');

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

module.exports = {
  // Absolute, because the preview loads this file from another directory.
  content: [
    path.join(__dirname, 'App.tsx'),
    path.join(__dirname, '{app,components}/**/*.{ts,tsx}'),
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // `font-medium` and `font-bold` select a font family, and must not also set a weight.
    fontWeight: {},
    extend: {
      colors: COLORS,
      // `border-hairline` is a color. On a phone, NativeWind's preset also makes it a width.
      borderWidth: { hairline: undefined },
      fontFamily: FONT_FAMILIES,
      fontSize: mapValues(FONT_SIZES, (size) => [`${size.fontSize}px`, `${size.lineHeight}px`]),
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
};
