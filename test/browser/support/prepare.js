// Runs once before the browser tests or the screenshots, whose files then share the results.
import { exportPreview } from './preview.js';
import { ensureSeededDirectory } from './server.js';

await Promise.all([exportPreview(), ensureSeededDirectory()]);
