export type PdfErrorCode = 'unreadable' | 'password-protected' | 'too-many-pages';

/** A fault of the PDF itself, as opposed to a fault of this program or its environment. */
export class PdfError extends Error {
  override readonly name = 'PdfError';
  readonly code: PdfErrorCode;

  constructor(code: PdfErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
