import type { IncomingHttpHeaders } from 'node:http';

import { computeSha256, type Content, createContent } from './content';
import type { Library, StoredFile } from './library';

/** `end` is exclusive. */
interface ByteRange {
  start: number;
  end: number;
}

/** A response that has not been sent yet. Its body is `range` of `content`. */
export interface Reply {
  status: number;
  headers: Record<string, string>;
  content: Content;
  range: ByteRange;
}

export function createReply(status: number, contentType: string, content: Content): Reply {
  return { status, headers: { 'Content-Type': contentType }, content, range: { start: 0, end: content.size } };
}

export function createErrorReply(status: number, code: string, message: string): Reply {
  return createReply(status, 'application/json', createContent(JSON.stringify({ error: { code, message } })));
}

/** Returns what the real server answers to a GET of `urlPath`. */
export function getReply(library: Library, urlPath: string, requestHeaders: IncomingHttpHeaders): Reply {
  const isCatalog = urlPath === '/v1/catalog';
  const file = isCatalog ? createCatalogFile(library) : library.files.get(urlPath);
  if (!file) return createErrorReply(404, 'not-found', `No resource at path ${urlPath}`);

  const etag = `"${file.sha256}"`;
  if (requestHeaders['if-none-match']?.includes(etag)) {
    return addHeaders(createReply(304, file.contentType, createContent('')), { ETag: etag });
  }
  const { range, 'if-range': ifRange = etag } = requestHeaders;
  const reply = createFileReply(file, !isCatalog && ifRange === etag ? range : undefined);
  return addHeaders(reply, { ETag: etag });
}

function createCatalogFile({ catalogVersion, books }: Library): StoredFile {
  const content = createContent(JSON.stringify({ version: catalogVersion, books }));
  return { content, contentType: 'application/json', sha256: computeSha256(content) };
}

function createFileReply({ content, contentType }: StoredFile, rangeHeader = ''): Reply {
  const range = parseRange(rangeHeader, content.size);
  if (!range) return createReply(200, contentType, content);
  if (range.start >= range.end) {
    const reply = createErrorReply(416, 'range-not-satisfiable', `Range "${rangeHeader}" is outside the file`);
    return addHeaders(reply, { 'Content-Range': `bytes */${content.size}` });
  }
  const reply = { ...createReply(206, contentType, content), range };
  return addHeaders(reply, { 'Content-Range': `bytes ${range.start}-${range.end - 1}/${content.size}` });
}

/** Parses `bytes=first-last` or `bytes=first-`. Other forms are ignored, as HTTP allows. */
function parseRange(rangeHeader: string, fileSize: number): ByteRange | undefined {
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader) ?? [];
  if (!first) return undefined;
  return { start: Number(first), end: last ? Math.min(Number(last) + 1, fileSize) : fileSize };
}

function addHeaders(reply: Reply, headers: Reply['headers']): Reply {
  return { ...reply, headers: { ...reply.headers, ...headers } };
}
