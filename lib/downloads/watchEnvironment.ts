import { getBooks } from '@/lib/catalog/catalogRepository';
import type { CoreServices } from '@/lib/coreServices';

import type { QueueActor } from './queue/queueMachine';
import type { Connection } from './queue/queueTypes';

export type EnvironmentServices = Pick<
  CoreServices,
  'network' | 'settings' | 'lifecycle' | 'libraryDatabase' | 'logger'
>;

export function getConnection({ network, settings }: EnvironmentServices): Connection {
  const { isConnected, isCellular } = network.getState();
  if (!isConnected) return 'offline';
  return isCellular && settings.getState().wifiOnly ? 'restricted' : 'unrestricted';
}

/** Reports changes of the network, settings, lifecycle and catalog to `queue`. Returns a function that stops. */
export function watchEnvironment(services: EnvironmentServices, queue: QueueActor): () => void {
  const { network, settings, lifecycle, libraryDatabase, logger } = services;

  function reportConnection() {
    queue.send({ type: 'connectionChanged', connection: getConnection(services) });
  }

  async function reportCatalog() {
    try {
      const bookIds = queue.getSnapshot().context.files.map((file) => file.book.id);
      const books = await getBooks(libraryDatabase, bookIds);
      if (queue.getSnapshot().status === 'active') queue.send({ type: 'catalogChanged', books });
    } catch (error) {
      logger.warn('Reading the catalog entries of the stored books failed', error);
    }
  }

  const subscriptions = [
    network.subscribe(reportConnection),
    settings.subscribe(({ wifiOnly }, previousSettings) => {
      if (wifiOnly !== previousSettings.wifiOnly) reportConnection();
    }),
    lifecycle.subscribe(({ isForeground }) => {
      if (isForeground) queue.send({ type: 'foregroundEntered' });
    }),
    libraryDatabase.subscribe((resource) => {
      if (resource === 'catalog') void reportCatalog();
    }),
  ];
  // The app may have been killed between a catalog change and its report.
  void reportCatalog();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
