/** Passes the first range of a book's PDF, and gives `fault` to `count` requests after it. */
export function setFaultAfterFirstRange(server, book, fault, count = Infinity) {
  server.setFault({ type: 'delay', delayMs: 0 }, { pathPattern: book.pdfPath, count: 1 });
  server.setFault(fault, { pathPattern: book.pdfPath, count });
}

export function getPdfRequests(server, book) {
  return server.requests.filter((request) => request.path === book.pdfPath);
}

/** Returns the first offset of each range that has been requested of a book's PDF. */
export function getRequestOffsets(server, book) {
  return getPdfRequests(server, book).map((request) => Number(/\d+/.exec(request.headers.range)));
}
