import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const PDF_VIEWER_TEST_ID = 'pdf-viewer';

/**
 * Returns a viewer that loads any file at once. Its element has the shown page in its `page` prop, and takes the
 * events `pageChange`, `tap`, `linkPress` and `error` from `fireEvent`.
 */
export function createFakePdfViewer(outline = []) {
  return function FakePdfViewer({ ref, initialPage, onLoad, onPageChange, ...props }) {
    const [page, setPage] = useState(initialPage);
    const reportLoad = useEffectEvent(() => onLoad(outline));
    useImperativeHandle(ref, () => ({ goToPage: setPage }));
    useEffect(() => reportLoad(), []);

    function turnPage(nextPage) {
      setPage(nextPage);
      onPageChange(nextPage);
    }

    return <View {...props} testID={PDF_VIEWER_TEST_ID} page={page} onPageChange={turnPage} />;
  };
}
