import { createCoreServices, type CoreServices } from '@/lib/coreServices';
import type { PlatformServices } from '@/lib/platform/platformServices';

/** The core services plus the long-running services of each feature. */
export interface AppServices extends CoreServices {
  stopServices(): Promise<void>;
}

export async function startAppServices(platform: PlatformServices): Promise<AppServices> {
  const core = await createCoreServices(platform);
  return { ...core, async stopServices() {} };
}
