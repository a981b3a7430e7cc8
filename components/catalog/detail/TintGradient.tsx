import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import type { Book } from '@/lib/catalog/book';
import { getTintColor } from '@/lib/catalog/coverAppearance';

/** The color of a book's cover, fading from the top of the screen and ending above the text. */
export function TintGradient({ book }: { book: Book }) {
  const color = getTintColor(book);

  return <LinearGradient colors={[`${color}59`, `${color}00`]} style={styles.gradient} />;
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, start: 0, end: 0, height: '44%' },
});
