import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/layout/ListRow';
import type { Bytes } from '@/device/device';
import { themedStyles } from '@/theme/theme';

import { useReceiptImage } from '../hooks/useReceiptImage';

interface Props {
  url: string;
  /** Given for a photo that is not saved yet. */
  bytes?: Bytes;
  isWaiting: boolean;
}

const THUMBNAIL_SIZE = 48;

/** A row for a `Group`, which opens the receipt full screen. */
export function ReceiptRow({ url, bytes, isWaiting }: Props): ReactNode {
  const styles = useStyles();
  const { data: uri } = useReceiptImage(url, bytes);
  const thumbnail = <Image source={{ uri }} style={styles.thumbnail} cachePolicy="none" />;
  return (
    <ListRow
      leading={uri ? thumbnail : <IconTile icon="receipt-outline" size={THUMBNAIL_SIZE} />}
      title="View receipt"
      subtitle={isWaiting ? 'Not uploaded yet' : null}
      chevron
      onPress={() => router.navigate({ pathname: '/receipt', params: { url } })}
    />
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.inner,
  },
}));
