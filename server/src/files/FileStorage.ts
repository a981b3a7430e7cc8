import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CONTENT_HASH_PATTERN } from './contentHash';

const TEMPORARY_PREFIX = '.temporary-';

type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

/** One directory for each content hash. A directory's modification time is when its content was last in use. */
export class FileStorage {
  constructor(readonly directory: string) {}

  /** Each file appears complete and flushed to disk, or not at all. */
  async writeFiles(contentHash: string, contentByFileName: Record<string, FileContent>): Promise<void> {
    await mkdir(this.getPath(contentHash), { recursive: true });
    for (const [fileName, content] of Object.entries(contentByFileName)) {
      const temporaryPath = this.createTemporaryPath();
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, this.getPath(contentHash, fileName));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    }
  }

  hasFile(contentHash: string, fileName: string): boolean {
    return existsSync(this.getPath(contentHash, fileName));
  }

  /** Call before removing a reference to the content, so that its retention period starts then. */
  async markUsed(contentHashes: string[]): Promise<void> {
    const now = new Date();
    const directories = contentHashes.map((contentHash) => this.getPath(contentHash)).filter(existsSync);
    await Promise.all(directories.map((directory) => utimes(directory, now, now)));
  }

  /** Lists content hashes, and temporary files left by killed processes. Ignores anything else in the directory. */
  async listEntriesUnusedSince(cutoff: Date): Promise<string[]> {
    const unusedNames = [];
    for (const name of await readdir(this.directory)) {
      const isOwnEntry = CONTENT_HASH_PATTERN.test(name) || name.startsWith(TEMPORARY_PREFIX);
      if (isOwnEntry && (await stat(this.getPath(name))).mtime < cutoff) unusedNames.push(name);
    }
    return unusedNames;
  }

  /** Renames first, so that an interrupted removal leaves no incomplete content. */
  async removeEntry(name: string): Promise<void> {
    const temporaryPath = this.createTemporaryPath();
    await rename(this.getPath(name), temporaryPath);
    await rm(temporaryPath, { recursive: true });
  }

  private createTemporaryPath(): string {
    return this.getPath(TEMPORARY_PREFIX + randomUUID());
  }

  private getPath(...segments: string[]): string {
    return path.join(this.directory, ...segments);
  }
}
