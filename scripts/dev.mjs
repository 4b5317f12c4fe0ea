import { execSync } from 'node:child_process';

import { concurrently } from 'concurrently';

import logins from '../dev/logins.json' with { type: 'json' };
import ports from '../dev/ports.json' with { type: 'json' };

const SERVER_PREFIX = 'poetry -C server run';

Object.assign(process.env, {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  // Sign-in codes are printed, and must not wait in Python's output buffer.
  PYTHONUNBUFFERED: '1',
  // Expo needs neither an account nor the internet in this mode.
  EXPO_OFFLINE: '1',
});

execSync(`${SERVER_PREFIX} python manage.py migrate --verbosity 0`, { stdio: 'inherit' });
execSync(`${SERVER_PREFIX} python manage.py seed_demo`, { stdio: 'inherit' });

console.log(`
  Browser preview  http://localhost:${ports.preview}
  Phone            scan the QR code below with Expo Go, on this computer's network
  API              http://localhost:${ports.api}

  Test logins (each sign-in code is printed here):
    ${Object.values(logins).join('\n    ')}

  Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${SERVER_PREFIX} uvicorn dev.asgi:application --host 0.0.0.0 --port ${ports.api} --reload --no-access-log`,
    },
    { name: 'preview', command: `expo start dev/preview --localhost --port ${ports.preview}` },
    // Expo prints its QR code only to a terminal, which `raw` passes through.
    { name: 'phone', command: `expo start dev/phone --go --port ${ports.phone}`, raw: true },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

await result.catch(() => {
  process.exitCode = 1;
});
