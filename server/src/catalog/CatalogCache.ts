import pLimit from 'p-limit';
import type { Database } from '../database/connection';
import { hashContent } from '../files/contentHash';
import { encodeBody, type EncodedBodies } from '../http/contentEncoding';
import { getCatalogVersion, getPublishedCatalog } from './catalogRepository';
import type { Catalog } from './catalogSchemas';
import { serializeBook } from './serializeBook';

interface EncodedCatalog {
  entityTag: string;
  bodies: EncodedBodies;
}

/** Serializes and compresses the catalog once per version. */
export class CatalogCache {
  private entry?: { version: number; catalog: Promise<EncodedCatalog> };
  private queuedVersionQuery?: Promise<number>;
  private readonly serializeQueries = pLimit(1);

  constructor(private readonly database: Database) {}

  /** Checks the version on every call, so a published change shows on the next request to any instance. */
  async getCurrentCatalog(): Promise<EncodedCatalog> {
    const version = await this.getVersion();
    if (this.entry?.version !== version) this.entry = { version, catalog: encodeCatalog(this.database) };
    try {
      return await this.entry.catalog;
    } catch (error) {
      this.entry = undefined;
      throw error;
    }
  }

  /** Concurrent requests share a query, but only one that has not started, so that no result predates a request. */
  private getVersion(): Promise<number> {
    this.queuedVersionQuery ??= this.serializeQueries(() => {
      this.queuedVersionQuery = undefined;
      return getCatalogVersion(this.database);
    });
    return this.queuedVersionQuery;
  }
}

async function encodeCatalog(database: Database): Promise<EncodedCatalog> {
  const { version, books } = await getPublishedCatalog(database);
  const catalog: Catalog = { version, books: books.map(serializeBook) };
  const bodies = await encodeBody(JSON.stringify(catalog));
  // The tag is weak because every content encoding shares it.
  return { entityTag: `W/"${hashContent(bodies.identity)}"`, bodies };
}
