import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export type FileContents = Record<string, string | Buffer>;

export async function writeFiles(directory: string, contentByPath: FileContents): Promise<void> {
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}
