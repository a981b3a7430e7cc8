// Preloaded with --import. Unlike the tsx command on Node.js 20, this also loads TypeScript in worker threads.
import { register } from 'tsx/esm/api';

register();
