/** Writes openapi.json from the routes or, with --check, fails if the committed file differs. */
import { readFile, writeFile } from 'node:fs/promises';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import packageJson from '../package.json';
import { createApp } from '../src/app';
import { loadConfig } from '../src/config';
import { runWithDatabase } from '../src/database/administration';
import { createLogger } from '../src/http/logging';

const DOCUMENT_URL = new URL('../openapi.json', import.meta.url);

/** Needs no running database, because the pool only connects for a query. */
function generateDocument(): Promise<string> {
  const config = loadConfig({});
  return runWithDatabase(config.databaseUrl, (database) => {
    const app = createApp({ config, database, logger: createLogger('silent') });
    const document = app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Pijom API', version: packageJson.version },
    });
    return Promise.resolve(`${JSON.stringify(document, null, 2)}\n`);
  });
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const document = await generateDocument();

if (!options.check) {
  await writeFile(DOCUMENT_URL, document);
} else if (!isDeepStrictEqual(JSON.parse(document), JSON.parse(await readFile(DOCUMENT_URL, 'utf8')))) {
  console.error('server/openapi.json does not match the routes. Run `npm --prefix server run openapi`.');
  process.exitCode = 1;
}
