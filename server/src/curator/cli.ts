import path from 'node:path';
import { Command, Option } from 'commander';
import { listBooks } from '../catalog/catalogRepository';
import { runProgram } from '../commandLine';
import { loadConfig } from '../config';
import { runWithDatabase } from '../database/administration';
import { runWithAdvisoryLock } from '../database/advisoryLock';
import { FileStorage } from '../files/FileStorage';
import { pruneStorage, RETENTION_DAYS, unpublishBook, type Library } from './library';
import { formatBookList } from './output/formatBookList';
import { formatReport } from './output/formatReport';
import { createProgressDisplay } from './output/progressDisplay';
import { PdfWorkerClient } from './PdfWorkerClient';
import { publishSpreadsheet } from './publishing/publishSpreadsheet';
import { OCR_MODES, type OcrMode } from './text/runWithTextExtractor';

const STORAGE_LOCK = {
  name: 'storage',
  onWait: () => {
    console.error('Waiting for another "publish" or "prune" to finish...');
  },
};

function runWithLibrary<Result>(runCommand: (library: Library) => Promise<Result>): Promise<Result> {
  const { databaseUrl, storageDirectory } = loadConfig(process.env);
  const storage = new FileStorage(storageDirectory);
  return runWithDatabase(databaseUrl, (database) => runCommand({ database, storage }));
}

/** Commands that write files run one at a time, so that each starts from the result of the previous one. */
function runWithLockedLibrary<Result>(runCommand: (library: Library) => Promise<Result>): Promise<Result> {
  return runWithLibrary((library) => runWithAdvisoryLock(library.database, STORAGE_LOCK, () => runCommand(library)));
}

async function runPublishCommand(typedPath: string, flags: { dryRun: boolean; ocr: OcrMode }): Promise<void> {
  const { showProgress, clearProgress } = createProgressDisplay(process.stderr);
  const options = {
    // npm runs scripts in the package's directory, and sets INIT_CWD to the one in which the command was typed.
    spreadsheetPath: path.resolve(process.env.INIT_CWD ?? '', typedPath),
    pdfWorkers: new PdfWorkerClient(),
    ocrMode: flags.ocr,
    isDryRun: flags.dryRun,
    onProgress: showProgress,
  };
  const runCommand = flags.dryRun ? runWithLibrary : runWithLockedLibrary;
  const report = await runCommand((library) => publishSpreadsheet({ ...library, ...options })).finally(() => {
    clearProgress();
    return options.pdfWorkers.destroy();
  });

  console.log(formatReport(report, flags.dryRun));
  if (report.errors.length > 0) process.exitCode = 1;
}

const program = new Command('curator').description('Publishes books to the Pijom library').showHelpAfterError();

program
  .command('publish')
  .description('add or update the books that a spreadsheet lists')
  .argument('<spreadsheetPath>', '.xlsx or .csv file with the columns file, title, author, language and category')
  .addHelpText('after', '\nPut quotation marks around a path that has spaces: "Church books.xlsx"')
  .addOption(
    new Option('--dry-run', 'check everything and list what would change, without changing it')
      .default(false)
      // If "--" is omitted from "npm run curator --", npm consumes the flag and sets this variable instead.
      .env('npm_config_dry_run'),
  )
  .addOption(new Option('--ocr <mode>', 'recognize the text of scanned pages').choices(OCR_MODES).default('auto'))
  .action(runPublishCommand);

program
  .command('list')
  .description('show every book with its id')
  .action(async () => {
    console.log(formatBookList(await runWithLibrary(({ database }) => listBooks(database))));
  });

program
  .command('unpublish')
  .description('take a book out of the library until it is published again')
  .argument('<bookId>', 'an id that "list" shows')
  .action(async (bookId: string) => {
    const { title } = await runWithLibrary((library) => unpublishBook(library, bookId));
    console.log(`Unpublished "${title}". Delete its row too, or the next "publish" will restore it.`);
  });

program
  .command('prune')
  .description(`delete the files that no published book has used for ${RETENTION_DAYS} days`)
  .action(async () => {
    console.log(`Unused PDFs, texts, covers and thumbnail sets deleted: ${await runWithLockedLibrary(pruneStorage)}`);
  });

await runProgram(program);
