import { once } from 'node:events';
import { Command } from 'commander';
import { runProgram } from './commandLine';
import { loadConfig } from './config';
import { createLogger } from './http/logging';
import { startServer } from './server';

async function serveUntilSignal(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);

  const server = await startServer(config, logger);
  logger.info({ host: config.host, port: server.port }, 'Server listening');

  await stopSignal;
  logger.info('Server stopping');
  await server.stop();
}

await runProgram(new Command('server').description('Serves the Pijom API').action(serveUntilSignal));
