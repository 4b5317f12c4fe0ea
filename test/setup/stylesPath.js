const path = require('node:path');

function getStylesPath(platform) {
  return path.resolve(__dirname, `../../node_modules/.cache/bleibe/styles.${platform}.json`);
}

module.exports = { getStylesPath };
