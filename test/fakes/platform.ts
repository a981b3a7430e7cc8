import { createNodePlatform } from '@/dev/node/platform';
import { createCoreServices } from '@/lib/coreServices';

/** The Node platform with a recording logger. Its `network` and `lifecycle` have `setState`. */
export function createTestPlatform(overrides = {}) {
  return createNodePlatform({ logger: { warn: jest.fn() }, ...overrides });
}

/** Migrated in-memory databases, settings and an HTTP client on a test platform. */
export function createTestServices(overrides = {}) {
  return createCoreServices(createTestPlatform(overrides));
}
