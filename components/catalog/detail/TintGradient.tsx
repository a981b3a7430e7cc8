import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Book } from '@/lib/catalog/book';
import { getTintColor } from '@/lib/catalog/coverAppearance';

/** On a tablet the text starts beside the cover, this far below the status bar. */
const WIDE_GRADIENT_HEIGHT = 136;

/** The color of a book's cover, fading from the top of the screen and ending above the text. */
export function TintGradient({ book }: { book: Book }) {
  const { isWide, insets } = useWindowLayout();
  const height = isWide ? insets.top + WIDE_GRADIENT_HEIGHT : '44%';
  const color = getTintColor(book);

  return <LinearGradient colors={[`${color}59`, `${color}00`]} style={[styles.gradient, { height }]} />;
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, start: 0, end: 0 },
});
