/**
 * `npm run dev` publishes the sample library, then runs the API, Metro and the browser preview.
 * `npm run dev -- --lan` opens the API and Metro to phones on the local network.
 * API_PORT, METRO_PORT and PREVIEW_PORT replace the default ports.
 */
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import { OFFLINE_EXPO_ENVIRONMENT } from './expoCommands';
import { runScript } from './runScript';
import { prepareDatabase, publishSampleLibrary } from './serverCommands';

const LOOPBACK_ADDRESS = '127.0.0.1';

interface Ports {
  api: number;
  metro: number;
  preview: number;
}

async function resolvePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  const probe = createServer();
  try {
    await once(probe.listen(port), 'listening');
  } catch (cause) {
    throw new Error(`Cannot listen on port ${port}. Stop the program that uses it, or set ${variableName}.`, { cause });
  }
  await once(probe.close(), 'close');
  return port;
}

/** REACT_NATIVE_PACKAGER_HOSTNAME, which Expo also reads, chooses the address on a computer that has several. */
function findLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const lanInterface = interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanInterface?.address;
  if (!address) throw new Error('--lan needs a network connection with an IPv4 address.');
  return address;
}

function createCommands(ports: Ports, serverUrl: string, lanAddress?: string): ConcurrentlyCommandInput[] {
  return [
    {
      name: 'api',
      command: 'npm --prefix server run --silent dev',
      env: {
        HOST: lanAddress ? '0.0.0.0' : LOOPBACK_ADDRESS,
        PORT: ports.api,
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
        CORS_ORIGINS: `http://localhost:${ports.preview},http://${LOOPBACK_ADDRESS}:${ports.preview}`,
      },
    },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${ports.metro} ${lanAddress ? '--lan' : '--localhost'}`,
      env: {
        ...OFFLINE_EXPO_ENVIRONMENT,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
    {
      name: 'preview',
      command: `npm run --silent preview -- --port ${ports.preview}`,
      env: { EXPO_PUBLIC_SERVER_URL: serverUrl },
    },
  ];
}

runScript(async () => {
  const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanAddress = options.lan ? findLanAddress() : undefined;
  const ports = {
    api: await resolvePort('API_PORT', 3000),
    metro: await resolvePort('METRO_PORT', 8081),
    preview: await resolvePort('PREVIEW_PORT', 8082),
  };
  const serverUrl = `http://${lanAddress ?? LOOPBACK_ADDRESS}:${ports.api}`;

  console.log('Publishing the sample library...');
  await prepareDatabase();
  console.log(await publishSampleLibrary());
  console.log(`
Browser preview:    http://localhost:${ports.preview}
Development build:  http://${lanAddress ?? 'localhost'}:${ports.metro}
API:                ${serverUrl}/v1/catalog
`);

  const commands = createCommands(ports, serverUrl, lanAddress);
  const { result } = concurrently(commands, { killOthersOn: ['success', 'failure'], prefixColors: 'auto' });
  await result.catch((cause: unknown) => {
    throw new Error('A development server exited; its output is above.', { cause });
  });
});
