import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ANIMATION_DURATION_MS } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import type { BookSummary } from '@/lib/catalog/book';
import { getPaddingColor, selectCoverFit } from '@/lib/catalog/coverAppearance';

import { TypesetCover } from './TypesetCover';

interface CoverImageProps {
  book: BookSummary;
  width: number;
  uri: string;
}

/** Fits an image of any shape to the cover. One that fails to load is typeset instead, until the network changes. */
export function CoverImage({ book, width, uri }: CoverImageProps) {
  const { network } = useServices();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  useEffect(() => network.subscribe(({ isConnected }) => isConnected && setFailedUri(null)), [network]);

  if (uri === failedUri) return <TypesetCover book={book} width={width} />;

  const fit = selectCoverFit(aspectRatio);
  const image = (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory-disk"
      contentFit={fit === 'crop' ? 'cover' : 'contain'}
      transition={ANIMATION_DURATION_MS}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setFailedUri(uri)}
      style={
        fit === 'inset'
          ? { width: '100%', aspectRatio }
          : [StyleSheet.absoluteFill, { backgroundColor: getPaddingColor(book) }]
      }
    />
  );

  return fit === 'inset' ? <TypesetCover book={book} width={width} illustration={image} /> : image;
}
