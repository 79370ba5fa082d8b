const path = require('node:path');

const { COLORS } = require('./constants/theme');

module.exports = {
  // Absolute, because the preview loads this file from another directory.
  content: [
    path.join(__dirname, 'App.tsx'),
    path.join(__dirname, '{app,components}/**/*.{ts,tsx}'),
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors: COLORS } },
};
