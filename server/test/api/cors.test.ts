import { describe, expect, it } from 'vitest';
import { createTestLibrary, startTestServer } from '../support/testResources';

const PREVIEW_ORIGIN = 'http://localhost:8082';

async function requestCatalog(corsOrigins: string, options: RequestInit) {
  const { environment } = await createTestLibrary();
  const { sendRequest } = await startTestServer({ ...environment, CORS_ORIGINS: corsOrigins });
  return sendRequest('/v1/catalog', options);
}

describe('CORS', () => {
  it('lets a listed origin send conditional, range and authorized requests', async () => {
    const { headers } = await requestCatalog(PREVIEW_ORIGIN, {
      method: 'OPTIONS',
      headers: { Origin: PREVIEW_ORIGIN },
    });

    expect(headers.get('Access-Control-Allow-Origin')).toBe(PREVIEW_ORIGIN);
    expect(headers.get('Access-Control-Allow-Headers')).toBe('Authorization,Content-Type,If-None-Match,If-Range,Range');
  });

  it('lets a listed origin read the headers that a download needs', async () => {
    const { headers } = await requestCatalog(PREVIEW_ORIGIN, { headers: { Origin: PREVIEW_ORIGIN } });

    expect(headers.get('Access-Control-Expose-Headers')).toContain('Content-Length,Content-Range,ETag,Retry-After');
  });

  it.each(['', 'http://localhost:9000'])('allows no other origin with CORS_ORIGINS=%j', async (corsOrigins) => {
    const { headers } = await requestCatalog(corsOrigins, { headers: { Origin: PREVIEW_ORIGIN } });

    expect(headers.has('Access-Control-Allow-Origin')).toBe(false);
  });
});
