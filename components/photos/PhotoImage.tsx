import { type ReactElement, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { TINTS } from '@/constants/colors';
import { THUMBNAIL_WIDTH_PX, type WakePhoto } from '@/domain/photos/wakePhoto';
import { useServices } from '@/hooks/useServices';

import { Icon } from '../ui/Icon';
import { TrackedImage } from './TrackedImage';

interface PhotoImageProps {
  /** A `filePath` or a `thumbnailPath`. */
  path: string;
  placeholderIconSize: number;
  onMissing?: () => void;
}

/** Returns the path of the smaller file that is sharp at `width` points. */
export function getPathForWidth(photo: WakePhoto, width: number): string {
  return PixelRatio.getPixelSizeForLayoutSize(width) > THUMBNAIL_WIDTH_PX
    ? photo.filePath
    : photo.thumbnailPath;
}

/** Fills its parent with a stored photo, or with a placeholder if the file is missing or corrupt. */
export function PhotoImage({ path, placeholderIconSize, onMissing }: PhotoImageProps): ReactElement {
  const { photoFiles } = useServices();
  const [missingPath, setMissingPath] = useState<string | null>(null);

  function handleError(): void {
    setMissingPath(path);
    onMissing?.();
  }

  return (
    <View style={styles.container}>
      {path === missingPath ? (
        <View testID="missing-photo">
          <Icon name="image-outline" size={placeholderIconSize} color="onPrimary" />
        </View>
      ) : (
        <TrackedImage testID={`photo:${path}`} source={photoFiles.getUri(path)} onError={handleError} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: TINTS.stone,
    pointerEvents: 'none',
  },
});
