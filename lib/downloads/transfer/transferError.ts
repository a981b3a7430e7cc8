/** Whether another attempt can succeed with no action from the user. */
const IS_TRANSIENT_BY_CODE = {
  /** A refused connection, a timeout, a 5xx status or a truncated body. */
  unreachable: true,
  /** A reply that is not the requested range, such as a captive portal's page. */
  unexpectedResponse: true,
  notFound: false,
  /** The bytes do not match the manifest. Not retried automatically, since a retry fetches the whole file. */
  corrupt: false,
  notEnoughStorage: false,
  writeFailed: false,
};

export type TransferErrorCode = keyof typeof IS_TRANSIENT_BY_CODE;

export class TransferError extends Error {
  constructor(
    readonly code: TransferErrorCode,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

export function isTransient(code: TransferErrorCode | null): boolean {
  return code !== null && IS_TRANSIENT_BY_CODE[code];
}

export function hasErrorCode(error: unknown, code: TransferErrorCode): boolean {
  return error instanceof TransferError && error.code === code;
}
