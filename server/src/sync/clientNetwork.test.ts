import { describe, expect, it } from 'vitest';
import { getClientNetwork } from './clientNetwork';

describe('getClientNetwork', () => {
  it.each([
    ['a direct client', '203.0.113.7', undefined, '203.0.113.7'],
    ['a client behind a local proxy', '127.0.0.1', '203.0.113.7', '203.0.113.7'],
    ['a client behind two private proxies', '::ffff:172.17.0.1', '203.0.113.7, 10.0.0.2', '203.0.113.7'],
    ['a client whose proxy adds its port', '::1', '203.0.113.7:50123', '203.0.113.7'],
    ['a proxied client that sends the header itself', '127.0.0.1', '198.51.100.1, 203.0.113.7', '203.0.113.7'],
    ['a direct client that sends the header itself', '203.0.113.7', '198.51.100.1', '203.0.113.7'],
    ['an IPv6 client by its prefix', '127.0.0.1', '2001:db8:0:7::1', '2001:0db8:0000:0007'],
    ['a client on the private network', '192.168.1.5', undefined, '192.168.1.5'],
  ])('identifies %s', (_description, peerAddress, forwardedFor, expectedNetwork) => {
    expect(getClientNetwork(peerAddress, forwardedFor)).toBe(expectedNetwork);
  });
});
