const { colors, radii, spacing } = require('./src/styles/tokens');

const convertToPixels = (scale) =>
  Object.fromEntries(Object.entries(scale).map(([name, value]) => [name, `${value}px`]));

module.exports = {
  content: { relative: true, files: ['./src/**/*.js', './dev/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    extend: { spacing: convertToPixels(spacing), borderRadius: convertToPixels(radii) },
  },
};
