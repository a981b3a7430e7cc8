import { startFaultServer } from '@/dev/fault-server';
import { createHttpClient, HttpStatusError, RequestTimeoutError } from '@/lib/api/httpClient';
import { createBook } from '@/test/factories/book';
import { createTestServices } from '@/test/fakes/platform';

import { fetchPageTexts, MAX_PAGE_TEXT_LENGTH, TextFileError } from './fetchPageTexts';

function fetchFromResponse(body, status = 200) {
  const httpClient = createHttpClient({ serverUrl: '', fetch: async () => new Response(body, { status }) });
  return fetchPageTexts(httpClient, createBook({ pageCount: 3 }), new AbortController().signal);
}

it('accepts pages that are out of order and incomplete', async () => {
  const pages = await fetchFromResponse('[{"page":3,"text":"Amen"},{"page":1,"text":""}]');

  expect(pages.map(({ page }) => page)).toEqual([3, 1]);
});

it.each([
  ['a body that ends early without an error, as on Android', '[{"page":1,"text":"Am'],
  ['an object', '{"page":1,"text":"Amen"}'],
  ['a null element', '[null]'],
  ['a missing text', '[{"page":1}]'],
  ['a text that is not a string', '[{"page":1,"text":7}]'],
  ['page 0', '[{"page":0,"text":"Amen"}]'],
  ['a fractional page', '[{"page":1.5,"text":"Amen"}]'],
  ['a page beyond pageCount', '[{"page":4,"text":"Amen"}]'],
  ['a repeated page', '[{"page":1,"text":"a"},{"page":1,"text":"b"}]'],
  ['an oversized page', JSON.stringify([{ page: 1, text: 'a'.repeat(MAX_PAGE_TEXT_LENGTH + 1) }])],
])('rejects %s', async (_name, body) => {
  await expect(fetchFromResponse(body)).rejects.toThrow(TextFileError);
});

it('does not attribute a server error to the file', async () => {
  await expect(fetchFromResponse('', 503)).rejects.toThrow(HttpStatusError);
});

describe('when the request for the whole file times out', () => {
  /** Three bytes for each letter, so that ranges end inside a character. */
  const pageTexts = Array(4).fill('ⲛⲟⲩ'.repeat(7000));
  let server;
  let httpClient;

  beforeEach(async () => {
    server = await startFaultServer({ books: [{ id: 'book', pageTexts }] });
    httpClient = (await createTestServices({ serverUrl: server.url })).httpClient;
    jest.spyOn(httpClient, 'sendRequest').mockRejectedValueOnce(new RequestTimeoutError());
  });

  afterEach(() => server.close());

  const fetchBook = () => fetchPageTexts(httpClient, server.books[0], new AbortController().signal);

  it('assembles the text from ranges', async () => {
    const pages = await fetchBook();

    expect(pages.map(({ text }) => text)).toEqual(pageTexts);
    expect(server.requests.map(({ status }) => status)).toEqual([206, 206, 206, 206]);
  });

  it('retries a truncated range', async () => {
    server.setFault({ type: 'truncatedBody' }, { count: 2 });

    const pages = await fetchBook();

    expect(pages.map(({ text }) => text)).toEqual(pageTexts);
  });

  it('fails after three attempts at one range', async () => {
    server.setFault({ type: 'unavailable' });

    await expect(fetchBook()).rejects.toThrow('status 503');

    expect(server.requests).toHaveLength(3);
  });
});
