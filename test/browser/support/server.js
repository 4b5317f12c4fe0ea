import { execFile, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { globSync } from 'tinyglobby';

import { readSignInCode, signInByApi } from './apiClient.js';
import { CACHE_DIRECTORY, SERVER_DIRECTORY } from './paths.js';

const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
// Node does not retry a request on an idle connection that the server is just closing.
const UVICORN_ARGUMENTS = ['dev.asgi:application', '--port', '0', '--timeout-keep-alive', '600'];
const SEED_SOURCE_PATTERNS = ['bleibe/*/migrations/*.py', 'dev/{seed,management}/**/*.{py,json}'];

/** Starts uvicorn on a free loopback port, with its own copy of the demo data. */
export async function startServer({ environment } = {}) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'bleibe-data-'));
  await cp(await ensureSeededDirectory(), dataDirectory, { recursive: true });

  const uvicorn = spawn(PYTHON_PATH, ['-m', 'uvicorn', ...UVICORN_ARGUMENTS], {
    ...getProcessOptions(dataDirectory, environment),
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exitPromise = once(uvicorn, 'exit');
  const killUvicorn = () => uvicorn.kill('SIGKILL');
  process.once('exit', killUvicorn);
  const apiUrl = await readListeningUrl(uvicorn);

  return {
    apiUrl,
    readSignInCode: (email) => readSignInCode(apiUrl, email),
    signIn: (email) => signInByApi(apiUrl, email),
    runCommand: (...commandArguments) => runManageCommand(dataDirectory, commandArguments),
    async stop() {
      process.off('exit', killUvicorn);
      killUvicorn();
      await exitPromise;
      await rm(dataDirectory, { recursive: true });
    },
  };
}

/** Returns a migrated and seeded data directory, which is cached until its sources change. */
export async function ensureSeededDirectory() {
  const seededDirectory = path.join(CACHE_DIRECTORY, `seed-${await hashSeedSources()}`);
  if (!existsSync(seededDirectory)) {
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    const pendingDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'pending-'));
    try {
      await runManageCommand(pendingDirectory, ['migrate']);
      await runManageCommand(pendingDirectory, ['seed_demo']);
      // A parallel run may have finished the same directory in the meantime.
      if (!existsSync(seededDirectory)) {
        await rename(pendingDirectory, seededDirectory);
      }
    } finally {
      await rm(pendingDirectory, { recursive: true, force: true });
    }
  }
  return seededDirectory;
}

async function hashSeedSources() {
  // The seed's dates are relative to the current day.
  const hash = createHash('sha256').update(new Date().toDateString());
  const sourcePaths = globSync(SEED_SOURCE_PATTERNS, { cwd: SERVER_DIRECTORY, absolute: true });
  for (const sourcePath of sourcePaths.sort()) {
    hash.update(await readFile(sourcePath));
  }
  return hash.digest('hex').slice(0, 16);
}

function runManageCommand(dataDirectory, commandArguments) {
  const options = getProcessOptions(dataDirectory);
  return promisify(execFile)(PYTHON_PATH, ['manage.py', ...commandArguments], options);
}

function getProcessOptions(dataDirectory, environment) {
  return {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DJANGO_SETTINGS_MODULE: 'dev.settings',
      DATA_DIRECTORY: dataDirectory,
      // Empty values keep the developer's own services out of a test run.
      DATABASE_URL: '',
      REDIS_URL: '',
      EMAIL_URL: 'consolemail://',
      ...environment,
    },
  };
}

/** Resolves to the URL that uvicorn logs, and forwards its warnings and tracebacks. */
function readListeningUrl(uvicorn) {
  return new Promise((resolve, reject) => {
    uvicorn.once('exit', (exitCode) => reject(new Error(`uvicorn exited with code ${exitCode}.`)));
    createInterface(uvicorn.stderr).on('line', (line) => {
      const [, url] = line.match(/Uvicorn running on (\S+)/) ?? [];
      if (url) {
        resolve(url);
      } else if (!/\bINFO\b/.test(line)) {
        console.error(`[server] ${line}`);
      }
    });
  });
}
