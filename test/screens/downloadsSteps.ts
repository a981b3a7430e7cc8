import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakePdfViewer } from '@/test/fakes/pdfViewer';
import { setUpDownloadHarness } from '@/test/support/downloadHarness';
import { renderApp } from '@/test/support/renderApp';

export const DOWNLOADS_PATH = '/my-books?segment=downloaded';

/** Tests arrange the device and the server through `app`. `renderScreen` then launches the interface on them. */
export function setUpDownloadScreens() {
  const app = setUpDownloadHarness();
  beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

  async function renderScreen(path: string, options = {}) {
    await app.downloads.stopService();
    await renderApp({ ...app.platform, PdfViewer: createFakePdfViewer(), path, ...options });
  }
  return { app, renderScreen };
}

export function expectAnnouncement(expectedText: string) {
  return waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedText));
}
