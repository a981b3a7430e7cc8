import { Stack, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { BookFileGate } from '@/components/downloads/BookFileGate';
import { Screen } from '@/components/ui/Screen';
import { ThemeContext } from '@/context/ThemeContext';
import { useBrightnessOverride } from '@/hooks/reading/useBrightness';
import { useKeepAwake } from '@/hooks/reading/useKeepAwake';
import { useResumePage } from '@/hooks/reading/useResumePage';
import { useSetting } from '@/hooks/useSettings';
import { parseIntegerInput } from '@/lib/i18n/digits';

import { Reader, type ReaderProps } from './Reader';

/** From iOS 26, a swipe anywhere on a screen goes back by default, which would take over page turns. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

function ResumedReader(props: Omit<ReaderProps, 'resumePage'>) {
  const resumePage = useResumePage(props.file.book);
  return resumePage === undefined ? <Screen /> : <Reader {...props} resumePage={resumePage} />;
}

export function ReaderScreen() {
  const { bookId, page } = useLocalSearchParams<{ bookId: string; page?: string }>();
  const themeName = useSetting('theme');
  const isFocused = useIsFocused();
  const requestedPage = parseIntegerInput(String(page));
  useBrightnessOverride();
  useKeepAwake();

  return (
    <ThemeContext value={themeName}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFocused && <StatusBar style={themeName === 'night' ? 'light' : 'dark'} />}
      <BookFileGate key={`${bookId}:${requestedPage}`} bookId={bookId}>
        {(file) => <ResumedReader key={file.pdfUri} file={file} requestedPage={requestedPage} />}
      </BookFileGate>
    </ThemeContext>
  );
}
