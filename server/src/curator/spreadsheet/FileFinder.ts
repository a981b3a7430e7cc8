import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { groupByKey } from '../groupByKey';
import { normalizeText } from './cellText';

/**
 * Finds the files that a spreadsheet names. The name on disk can differ from the typed one: macOS decomposes
 * accents and hamza, and a spreadsheet made on Windows need not match in case.
 */
export class FileFinder {
  private readonly indexByDirectory = new Map<string, Map<string, string[]>>();

  constructor(private readonly baseDirectory: string) {}

  /** Returns the absolute path of each match. `typedPath` uses "/" as its separator. */
  findFiles(typedPath: string): string[] {
    return this.findEntries(path.resolve(this.baseDirectory, typedPath)).filter((match) => getStats(match)?.isFile());
  }

  private findEntries(absolutePath: string): string[] {
    if (existsSync(absolutePath)) return [absolutePath];
    const { dir: parentPath, base: name } = path.parse(absolutePath);
    if (name === '') return [];
    return this.findEntries(parentPath)
      .filter((match) => getStats(match)?.isDirectory())
      .flatMap((directory) => this.getIndex(directory).get(getFileNameKey(name)) ?? []);
  }

  /** Maps a file name key to the paths in `directory` that have it. */
  private getIndex(directory: string): Map<string, string[]> {
    let index = this.indexByDirectory.get(directory);
    if (!index) {
      const entryPaths = readdirSync(directory).map((name) => path.join(directory, name));
      index = groupByKey(entryPaths, (entryPath) => getFileNameKey(path.basename(entryPath)));
      this.indexByDirectory.set(directory, index);
    }
    return index;
  }
}

function getFileNameKey(fileName: string): string {
  return normalizeText(fileName).toLowerCase();
}

/** Returns undefined for a broken symbolic link. */
function getStats(entryPath: string) {
  return statSync(entryPath, { throwIfNoEntry: false });
}
