import { cpSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

/** Workers and WebAssembly modules are served as static files, outside Metro's bundle. */
const VENDOR_DIRECTORY = path.join(__dirname, 'public/vendor');

const SOURCE_PATHS_BY_VENDOR_PATH = {
  'sqlite3.wasm': '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
  'pdfjs/pdf.min.mjs': 'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdfjs/pdf.worker.min.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdfjs/cmaps': 'pdfjs-dist/cmaps',
  'pdfjs/standard_fonts': 'pdfjs-dist/standard_fonts',
  'pdfjs/wasm': 'pdfjs-dist/wasm',
};

for (const [vendorPath, sourcePath] of Object.entries(SOURCE_PATHS_BY_VENDOR_PATH)) {
  cpSync(path.join('node_modules', sourcePath), path.join(VENDOR_DIRECTORY, vendorPath), { recursive: true });
}

buildSync({
  entryPoints: [path.join(__dirname, 'databaseWorker.ts')],
  outdir: VENDOR_DIRECTORY,
  bundle: true,
  format: 'esm',
});
