import { init } from '@embedpdf/pdfium';

/** PDFium's C API compiled to WebAssembly. Each thread that imports this module gets its own instance. */
export const pdfium = await init({});
pdfium.PDFiumExt_Init();

/** The Emscripten runtime, which owns the memory that PDFium's pointers refer to. */
export const runtime = pdfium.pdfium;

/** Holds any output parameter used here: a matrix, a PDF name (at most 127 bytes) or a line of UTF-16 text. */
const OUTPUT_BUFFER_BYTES = 256;
const outputPointer = runtime.wasmExports.malloc(OUTPUT_BUFFER_BYTES);
const countPointer = runtime.wasmExports.malloc(Uint32Array.BYTES_PER_ELEMENT);

type Quadruple = [number, number, number, number];

/** Calls a function that writes up to four consecutive numbers of the C type `type`, and returns them. */
export function readNumbers(type: 'float' | 'double', writeNumbers: (...pointers: Quadruple) => unknown): Quadruple {
  const size = type === 'float' ? Float32Array.BYTES_PER_ELEMENT : Float64Array.BYTES_PER_ELEMENT;
  writeNumbers(outputPointer, outputPointer + size, outputPointer + 2 * size, outputPointer + 3 * size);

  const heap = type === 'float' ? runtime.HEAPF32 : runtime.HEAPF64;
  const index = outputPointer / size;
  return [heap[index] ?? 0, heap[index + 1] ?? 0, heap[index + 2] ?? 0, heap[index + 3] ?? 0];
}

/** Calls a function that writes a UTF-8 string and returns its byte count. An absent or oversized string is ''. */
export function readString(writeString: (pointer: number, capacity: number) => number): string {
  const byteCount = writeString(outputPointer, OUTPUT_BUFFER_BYTES);
  return byteCount > 0 && byteCount <= OUTPUT_BUFFER_BYTES ? runtime.UTF8ToString(outputPointer) : '';
}

/** Calls a function that writes bytes and their count, and returns a copy. An absent or oversized value is empty. */
export function readBytes(writeBytes: (pointer: number, capacity: number, countPointer: number) => boolean): Buffer {
  const byteCount = writeBytes(outputPointer, OUTPUT_BUFFER_BYTES, countPointer)
    ? runtime.getValue(countPointer, 'i32')
    : 0;
  return Buffer.copyBytesFrom(runtime.HEAPU8, outputPointer, byteCount <= OUTPUT_BUFFER_BYTES ? byteCount : 0);
}
