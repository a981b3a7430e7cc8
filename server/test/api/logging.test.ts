import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestLibrary, startTestServer } from '../support/testResources';

const HASH = 'a'.repeat(64);

describe('server log', () => {
  it('records the method, route pattern and status of a request', async () => {
    const { sendRequest, logLines } = await startTestServer((await createTestLibrary()).environment);

    await sendRequest(`/v1/files/${HASH}/book.pdf`);

    expect(logLines.join()).toContain('"method":"GET","route":"/v1/files/:contentHash/:fileName","status":404');
  });

  it('records nothing that identifies the reader or the book', async () => {
    const { sendRequest, logLines } = await startTestServer((await createTestLibrary()).environment);
    const headers = { Authorization: 'Bearer private', 'User-Agent': 'private', 'X-Forwarded-For': '203.0.113.7' };

    await sendRequest(`/v1/files/${HASH}/book.pdf?query=private`, { headers });

    expect(logLines).toHaveLength(1);
    expect(logLines.join()).not.toMatch(/private|203\.0\.113\.7|127\.0\.0\.1|a{64}/);
  });

  it("records a failed query's cause without its parameters", async () => {
    const { database, environment } = await createTestLibrary();
    const { sendRequest, logLines } = await startTestServer(environment);
    await database.execute(sql`drop table books`);

    await sendRequest('/v1/catalog');

    expect(logLines.join()).toContain('"code":"42P01"');
    expect(logLines.join()).not.toContain('params');
  });
});
