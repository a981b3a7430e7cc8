import { init } from '@embedpdf/pdfium';

/** PDFium's C API compiled to WebAssembly. Each thread that imports this module gets its own instance. */
export const pdfium = await init({});
pdfium.PDFiumExt_Init();

/** The Emscripten runtime, which owns the memory that PDFium's pointers refer to. */
export const runtime = pdfium.pdfium;

/** Holds any output parameter used here; the longest is a PDF name, which has at most 127 bytes. */
const OUTPUT_BUFFER_BYTES = 256;
const outputPointer = runtime.wasmExports.malloc(OUTPUT_BUFFER_BYTES);

type Quadruple = [number, number, number, number];

/** Calls a function that writes up to four consecutive numbers of the C type `type`, and returns them. */
export function readNumbers(type: 'float' | 'double', writeNumbers: (...pointers: Quadruple) => unknown): Quadruple {
  const size = type === 'float' ? Float32Array.BYTES_PER_ELEMENT : Float64Array.BYTES_PER_ELEMENT;
  const getPointer = (index: number) => outputPointer + index * size;
  const getNumber = (index: number) => runtime.getValue(getPointer(index), type);

  writeNumbers(getPointer(0), getPointer(1), getPointer(2), getPointer(3));
  return [getNumber(0), getNumber(1), getNumber(2), getNumber(3)];
}

/** Calls a function that writes a UTF-8 string and returns its byte count. An absent or oversized string is ''. */
export function readString(writeString: (pointer: number, capacity: number) => number): string {
  const byteCount = writeString(outputPointer, OUTPUT_BUFFER_BYTES);
  return byteCount > 0 && byteCount <= OUTPUT_BUFFER_BYTES ? runtime.UTF8ToString(outputPointer) : '';
}
