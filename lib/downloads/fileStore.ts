/** One flat directory that holds the books' files. Only names are stored, because its path changes on iOS. */
export interface FileStore {
  listFileNames(): Promise<string[]>;
  /** Returns 0 for a missing file. */
  getFileSize(fileName: string): Promise<number>;
  /** Creates the file if it is missing. */
  appendBytes(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readFirstBytes(fileName: string, byteCount: number): Promise<Uint8Array>;
  /** Returns lower-case hexadecimal. */
  computeSha256(fileName: string): Promise<string>;
  /** `newFileName` must not exist. */
  renameFile(fileName: string, newFileName: string): Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile(fileName: string): Promise<void>;
  /** Returns the URI from which a viewer loads a complete file. */
  getUri(fileName: string): string;
  getFreeByteCount(): Promise<number>;
}
