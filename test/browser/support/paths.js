import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
export const CACHE_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules/.cache/bleibe');
