/** Prepares the development database, then runs every process until Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { getNetworkHost, getPorts } from './addresses';

const { values: options } = parseArgs({
  options: {
    'server-only': { type: 'boolean' },
    // For end-to-end tests: an empty database, loopback only, and no reloading.
    e2e: { type: 'boolean' },
  },
});

const ports = getPorts(Number(process.env.API_PORT ?? 8000));
const apiUrl = `http://${options.e2e ? 'localhost' : getNetworkHost()}:${ports.api}`;
const dataDirectory = path.resolve(process.env.DEV_DATA_DIRECTORY ?? '.dev');
process.env.PUBLIC_URL ??= apiUrl;
process.env.EXPO_PUBLIC_API_URL ??= apiUrl;

function runDevCommand(...commandArguments: string[]): void {
  const flaskArguments = ['--app', 'dev.main', 'dev', ...commandArguments];
  const { status } = spawnSync('.venv/bin/flask', flaskArguments, { cwd: 'server', stdio: 'inherit' });
  if (status !== 0) process.exit(1);
}

function listServerProcesses() {
  const apiOptions = options.e2e ? `--bind 127.0.0.1:${ports.api}` : `--bind 0.0.0.0:${ports.api} --reload`;
  const celery = '.venv/bin/celery --quiet --app dev.main:celery';
  return [
    {
      name: 'api',
      cwd: 'server',
      command: `.venv/bin/gunicorn dev.main:app --worker-class gevent --graceful-timeout 1 --no-control-socket ${apiOptions}`,
    },
    {
      name: 'worker',
      cwd: 'server',
      command: `${celery} worker --concurrency 2 --without-mingle --without-gossip`,
    },
    { name: 'scheduler', cwd: 'server', command: `${celery} beat --schedule "${dataDirectory}/schedule"` },
    {
      name: 'mail',
      command: `maildev --silent --ip 127.0.0.1 --smtp ${ports.smtp} --web-ip 127.0.0.1 --web ${ports.mailInbox}`,
    },
  ];
}

function listAppProcesses() {
  return [
    { name: 'phone', command: `expo start --port ${ports.expo}`, raw: true },
    {
      name: 'preview',
      cwd: 'dev/preview',
      command: `expo start --web --port ${ports.preview}`,
      env: { BROWSER: 'none' },
    },
  ];
}

if (!existsSync('server/.venv')) {
  console.error('The server packages are missing: run `npm run server:install` first.');
  process.exit(1);
}
mkdirSync(dataDirectory, { recursive: true });
runDevCommand('prepare', ...(options.e2e ? ['--reset', '--no-seed'] : []));

const startsApp = !options['server-only'] && !options.e2e;
if (!options.e2e) {
  console.log(`\n  API            ${apiUrl}`);
  console.log(`  Sign-in codes  http://localhost:${ports.mailInbox}`);
  if (startsApp) console.log(`  Preview        http://localhost:${ports.preview}`);
  if (startsApp) console.log(`  Phone          exp://${getNetworkHost()}:${ports.expo}`);
  console.log();
  runDevCommand('logins');
  console.log();
}

const { result } = concurrently([...listServerProcesses(), ...(startsApp ? listAppProcesses() : [])], {
  killOthersOn: ['failure', 'success'],
  prefixColors: ['auto'],
});
result.catch(() => {
  process.exitCode = 1;
});
