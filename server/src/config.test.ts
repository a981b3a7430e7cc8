import { describe, expect, it } from 'vitest';
import { loadConfig } from './config';

describe('loadConfig', () => {
  it('listens on loopback and allows no origin by default', () => {
    expect(loadConfig({})).toMatchObject({ host: '127.0.0.1', port: 3000, corsOrigins: [] });
  });

  it('treats an empty variable as unset', () => {
    expect(loadConfig({ PORT: '' }).port).toBe(3000);
  });

  it('reduces CORS_ORIGINS to the form that a browser sends', () => {
    const { corsOrigins } = loadConfig({ CORS_ORIGINS: 'http://localhost:8082/, https://Example.org' });

    expect(corsOrigins).toEqual(['http://localhost:8082', 'https://example.org']);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/pijom'],
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['CORS_ORIGINS', '*'],
    ['LOG_LEVEL', 'verbose'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => loadConfig({ [name]: value })).toThrow(name);
  });
});
