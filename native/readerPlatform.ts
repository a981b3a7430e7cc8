import type { ReaderPlatform } from '@/lib/reading/readerPlatform';

import { createBrightnessControl } from './brightness';
import { InversionView } from './InversionView';
import { PdfViewer } from './pdf/PdfViewer';
import { screenControl } from './screenControl';

export function createReaderPlatform(): ReaderPlatform {
  return { PdfViewer, InversionView, brightness: createBrightnessControl(), screen: screenControl };
}
