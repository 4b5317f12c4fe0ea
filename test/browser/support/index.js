export { default as logins } from '../../../dev/logins.json' with { type: 'json' };
export { startHarness } from './harness.js';
export { failRequests, holdRequests, restoreRequests, setOffline } from './network.js';
export { createTranslator } from './translations.js';
