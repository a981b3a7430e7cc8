// Worker threads load their source without Vitest. In the main thread, tsx's hooks would only slow every import.
import { isMainThread } from 'node:worker_threads';

if (!isMainThread) await import('../../scripts/registerTsx.js');
