import { createCoreServices, type CoreServices } from '@/lib/coreServices';
import { startDownloadService, type DownloadService } from '@/lib/downloads/downloadService';
import type { PlatformServices } from '@/lib/platform/platformServices';
import { startIndexingService, type IndexingService } from '@/lib/search/indexingService';
import { startSyncService, type SyncService } from '@/lib/sync/syncService';

/** The core services plus the long-running services of each feature. */
export interface AppServices extends CoreServices {
  downloads: DownloadService;
  indexing: IndexingService;
  sync: SyncService;
  stopServices(): Promise<void>;
}

export async function startAppServices(platform: PlatformServices): Promise<AppServices> {
  const core = await createCoreServices(platform);
  const downloads = await startDownloadService(core);
  const indexing = startIndexingService(core, downloads.transferState);
  const sync = startSyncService(core);

  return {
    ...core,
    downloads,
    indexing,
    sync,
    async stopServices() {
      await Promise.all([downloads.stopService(), indexing.stopService(), sync.stopService()]);
    },
  };
}
