import type { FullConfig } from '@playwright/test';

import { startLibraryServer } from '@/test/support/libraryServer';

/** Metro builds the bundle on the first request, which can take longer than a test's timeout. */
async function buildPreviewBundle(previewUrl: string) {
  const html = await (await fetch(previewUrl)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(new URL(bundlePath, previewUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Building the preview returned status ${response.status}: ${body}`);
}

/** Starts the real server with the sample library, unless `LIBRARY_SERVER_URL` names a running one. */
export default async function setUpTestRun({ projects }: FullConfig) {
  const previewUrl = projects[0].use.baseURL;
  const [libraryServer] = await Promise.all([
    process.env.LIBRARY_SERVER_URL ? null : startLibraryServer({ corsOrigins: [previewUrl] }),
    buildPreviewBundle(previewUrl),
  ]);
  process.env.LIBRARY_SERVER_URL ??= libraryServer.url;
  return () => libraryServer?.close();
}
