import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { createTestDirectory, startTestServer } from '../support/testResources';
import { writeFiles } from '../support/writeFiles';

const HASH = 'a'.repeat(64);
const ENTITY_TAG = `"${HASH}"`;
const PDF_PATH = `/v1/files/${HASH}/book.pdf`;
const PDF_CONTENT = '0123456789';
const TEXT_PATH = `/v1/files/${HASH}/text.json`;
const TEXT_CONTENT = '[{"page":1,"text":"Amen"}]';

// The CORS middleware rebuilds every response, so each case runs with and without it.
describe.each(['', 'http://localhost:8082'])('GET /v1/files with CORS_ORIGINS=%j', (corsOrigins) => {
  async function requestFile(urlPath: string, options?: RequestInit) {
    const directory = await createTestDirectory();
    await writeFiles(directory, {
      'book.pdf': 'outside the storage directory',
      'storage/.temporary-1': 'incomplete',
      [`storage/${HASH}/book.pdf`]: PDF_CONTENT,
      [`storage/${HASH}/text.json`]: TEXT_CONTENT,
      [`storage/${HASH}/text.json.gz`]: gzipSync(TEXT_CONTENT),
    });
    const environment = { STORAGE_DIRECTORY: path.join(directory, 'storage'), CORS_ORIGINS: corsOrigins };
    return (await startTestServer(environment)).sendRequest(urlPath, options);
  }

  it.each([
    ['GET', PDF_CONTENT],
    ['HEAD', ''],
  ])('describes the file as immutable in a %s response', async (method, expectedBody) => {
    const response = await requestFile(PDF_PATH, { method });

    expect(await response.text()).toBe(expectedBody);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'accept-ranges': 'bytes',
      'cache-control': 'public, max-age=31536000, immutable, no-transform',
      'content-length': '10',
      'content-type': 'application/pdf',
      etag: ENTITY_TAG,
    });
  });

  it.each([
    ['bytes=2-4', '234', 'bytes 2-4/10'],
    ['bytes=7-', '789', 'bytes 7-9/10'],
    ['bytes=-2', '89', 'bytes 8-9/10'],
    ['bytes=8-999', '89', 'bytes 8-9/10'],
  ])('serves the range %s', async (range, expectedBody, expectedContentRange) => {
    const response = await requestFile(PDF_PATH, { headers: { Range: range } });

    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe(expectedContentRange);
    expect(await response.text()).toBe(expectedBody);
  });

  it('answers 416 with the file size to a range past the end', async () => {
    const response = await requestFile(PDF_PATH, { headers: { Range: 'bytes=10-' } });

    expect(response.status).toBe(416);
    expect(response.headers.get('Content-Range')).toBe('bytes */10');
    expect(await response.json()).toMatchObject({ error: { code: 'range-not-satisfiable' } });
  });

  it.each([
    ['the same file', ENTITY_TAG, '56789'],
    ['another file', '"other"', PDF_CONTENT],
    ['a weak tag', `W/${ENTITY_TAG}`, PDF_CONTENT],
  ])('honors If-Range that names %s', async (_description, ifRange, expectedBody) => {
    const response = await requestFile(PDF_PATH, { headers: { Range: 'bytes=5-', 'If-Range': ifRange } });

    expect(await response.text()).toBe(expectedBody);
  });

  it.each([ENTITY_TAG, `"other", W/${ENTITY_TAG}`, '*'])('answers 304 to If-None-Match %s', async (ifNoneMatch) => {
    const response = await requestFile(PDF_PATH, { headers: { 'If-None-Match': ifNoneMatch } });

    expect(response.status).toBe(304);
    expect(response.headers.has('Content-Length')).toBe(false);
  });

  it('serves precompressed text under its own ETag', async () => {
    const response = await requestFile(TEXT_PATH, { headers: { 'Accept-Encoding': 'gzip' } });

    expect(response.headers.get('Content-Encoding')).toBe('gzip');
    expect(response.headers.get('ETag')).toBe(`"${HASH}-gzip"`);
    expect(await response.text()).toBe(TEXT_CONTENT);
  });

  it('does not compress a range', async () => {
    const response = await requestFile(TEXT_PATH, { headers: { 'Accept-Encoding': 'gzip', Range: 'bytes=0-7' } });

    expect(await response.text()).toBe('[{"page"');
  });

  it.each([
    `/v1/files/${HASH}/cover.webp`,
    `/v1/files/${HASH}`,
    `/v1/files/${HASH}/..%2F..%2Fbook.pdf`,
    `/v1/files/${HASH}/book.pdf%00`,
    '/v1/files/..%2F/book.pdf',
    '/v1/files/.temporary-1',
  ])('answers an uncacheable 404 to %s', async (urlPath) => {
    const response = await requestFile(urlPath);

    expect(response.status).toBe(404);
    expect(response.headers.get('Cache-Control')).toBe('no-store');
    expect(await response.json()).toMatchObject({ error: { code: 'not-found' } });
  });
});
