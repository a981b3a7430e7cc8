import { createHttpClient, type HttpClient } from '@/lib/api/httpClient';
import type { Database } from '@/lib/database/database';
import { openMigratedDatabase } from '@/lib/database/openMigratedDatabase';
import type { PlatformServices } from '@/lib/platform/platformServices';
import { loadSettingsStore, type SettingsStore } from '@/lib/settings/settingsStore';

/** The platform's services plus the storage and HTTP client that every feature builds on. */
export interface CoreServices extends PlatformServices {
  httpClient: HttpClient;
  settings: SettingsStore;
  userDatabase: Database;
  libraryDatabase: Database;
  searchDatabase: Database;
}

export async function createCoreServices(platform: PlatformServices): Promise<CoreServices> {
  const [settings, userDatabase, libraryDatabase, searchDatabase] = await Promise.all([
    loadSettingsStore(platform),
    openMigratedDatabase(platform, 'user'),
    openMigratedDatabase(platform, 'library'),
    openMigratedDatabase(platform, 'search'),
  ]);
  const httpClient = createHttpClient(platform);
  return { ...platform, httpClient, settings, userDatabase, libraryDatabase, searchDatabase };
}
