import { useEffect, useEffectEvent, useState } from 'react';

import type { PdfViewerProps } from '@/lib/reading/readerPlatform';

import { loadPdf, type LoadedPdf } from './loadPdf';

/** Returns the file at `uri` once it has loaded, and ends its worker on unmount. */
export function usePdf({ uri, onLoad, onError }: Pick<PdfViewerProps, 'uri' | 'onLoad' | 'onError'>): LoadedPdf | null {
  const [pdf, setPdf] = useState<LoadedPdf | null>(null);
  const reportError = useEffectEvent(onError);
  const showPdf = useEffectEvent((loadedPdf: LoadedPdf) => {
    setPdf(loadedPdf);
    onLoad(loadedPdf.outline);
  });

  useEffect(() => {
    let isMounted = true;
    const loadingTask = loadPdf(uri).then(
      (loadedPdf) => {
        if (isMounted) showPdf(loadedPdf);
        return loadedPdf.document.loadingTask;
      },
      (error) => {
        if (isMounted) reportError(error);
        return null;
      },
    );
    return () => {
      isMounted = false;
      void loadingTask.then((task) => task?.destroy());
    };
  }, [uri]);

  return pdf;
}
