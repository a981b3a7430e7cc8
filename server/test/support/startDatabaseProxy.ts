import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Relays TCP connections to PostgreSQL, so that a test can cause an outage without stopping it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<net.Socket>();
  const proxy = net.createServer((socket) => {
    sockets.add(socket);
    const upstream = net.connect(Number(target.port || DEFAULT_POSTGRESQL_PORT), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;

  const startOutage = () => {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  };
  const endOutage = () => once(proxy.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(startOutage);

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;
  return { databaseUrl: proxyUrl.href, startOutage, endOutage };
}
