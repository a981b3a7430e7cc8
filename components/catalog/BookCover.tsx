import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { TRANSLUCENT_OUTLINE_COLOR } from '@/constants/colors';
import { SHADOW } from '@/constants/layout';
import { useInstalledBook } from '@/hooks/downloads/useInstalledBooks';
import { useServices } from '@/hooks/useServices';
import { getPageDirection, type BookSummary } from '@/lib/catalog/book';
import { getCoverHeight } from '@/lib/catalog/coverAppearance';

import { CoverImage } from './cover/CoverImage';
import { DownloadedBadge } from './cover/DownloadedBadge';
import { TypesetCover } from './cover/TypesetCover';

/** A highlight between two shadows. It is symmetric, so it suits either binding side. */
const SPINE_COLORS = ['#00000038', '#FFFFFF30', '#00000030'] as const;

/** A decorative 2:3 cover, with its spine on the book's own binding side. The parent supplies the accessible name. */
export function BookCover({ book, width }: { book: BookSummary; width: number }) {
  const { DirectionView, serverUrl } = useServices();
  const installedBook = useInstalledBook(book.id);
  const uri = installedBook?.coverUri ?? (book.coverPath && serverUrl + book.coverPath);

  const radius = Math.round(width / 20) + 1;
  const shapeStyle = [styles.shape, { borderTopEndRadius: radius, borderBottomEndRadius: radius }];

  return (
    <View aria-hidden style={{ width, height: getCoverHeight(width) }}>
      <DirectionView direction={getPageDirection(book)} style={StyleSheet.absoluteFill}>
        <View style={[shapeStyle, styles.shadow]}>
          <View style={[shapeStyle, styles.clip]}>
            {uri ? <CoverImage book={book} width={width} uri={uri} /> : <TypesetCover book={book} width={width} />}
            <LinearGradient colors={SPINE_COLORS} start={[0, 0]} end={[1, 0]} style={styles.spine} />
            <View style={[shapeStyle, styles.outline]} />
          </View>
        </View>
      </DirectionView>
      {installedBook && <DownloadedBadge coverWidth={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { position: 'absolute', inset: 0, borderTopStartRadius: 2, borderBottomStartRadius: 2 },
  shadow: { boxShadow: SHADOW.raised },
  clip: { overflow: 'hidden' },
  spine: { position: 'absolute', top: 0, bottom: 0, start: 0, width: '4.5%' },
  outline: { borderWidth: 1, borderColor: TRANSLUCENT_OUTLINE_COLOR },
});
