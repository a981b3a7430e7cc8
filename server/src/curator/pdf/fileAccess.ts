import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import { runtime } from './pdfium';

interface FileAccess {
  /** Address of the FPDF_FILEACCESS struct. */
  pointer: number;
  close: () => void;
}

/** Lets PDFium read the file block by block, so that a large PDF is never copied into memory as a whole. */
export function openFileAccess(filePath: string): FileAccess {
  const descriptor = openSync(filePath, 'r');

  function readBlock(_context: number, position: number, bufferPointer: number, byteCount: number): number {
    return Number(readSync(descriptor, runtime.HEAPU8, bufferPointer, byteCount, position) === byteCount);
  }

  const readBlockPointer = runtime.addFunction(readBlock, 'iiiii');
  // The struct's fields are m_FileLen, m_GetBlock and m_Param.
  const fields = Uint32Array.of(fstatSync(descriptor).size, readBlockPointer, 0);
  const pointer = runtime.wasmExports.malloc(fields.byteLength);
  runtime.HEAPU8.set(new Uint8Array(fields.buffer), pointer);

  return {
    pointer,
    close() {
      runtime.wasmExports.free(pointer);
      runtime.removeFunction(readBlockPointer);
      closeSync(descriptor);
    },
  };
}
