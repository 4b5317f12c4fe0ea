const { createMetroConfig } = require('./scripts/createMetroConfig');

// Checked here because the dev entries also load app.config.js, and need neither variable.
for (const name of ['API_URL', 'GOOGLE_MAPS_API_KEY']) {
  if (!process.env[name]) {
    throw new Error(`Set ${name} to build the app. For development, use "npm run dev".`);
  }
}

module.exports = createMetroConfig(__dirname);
