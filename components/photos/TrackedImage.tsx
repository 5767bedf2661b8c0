import { Image, type ImageProps } from 'expo-image';
import { createContext, type ReactElement, use, useId, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';

export interface ImageTracker {
  addImage: (imageId: string) => void;
  /** The image is on display or has failed to load. It may be called more than once for an image. */
  settleImage: (imageId: string) => void;
}

export const ImageTrackerContext = createContext<ImageTracker | null>(null);

interface TrackedImageProps {
  source: ImageProps['source'];
  testID?: string;
  onError?: () => void;
}

/** A decorative image that fills its parent. A surrounding `ExportCanvas` waits for it to load. */
export function TrackedImage({ source, testID = 'artwork', onError }: TrackedImageProps): ReactElement {
  const tracker = use(ImageTrackerContext);
  const imageId = useId();

  useLayoutEffect(() => tracker?.addImage(imageId), [imageId, tracker]);

  function handleError(): void {
    onError?.();
    tracker?.settleImage(imageId);
  }

  return (
    <Image
      accessibilityLabel=""
      testID={testID}
      source={source}
      loading="eager"
      // A disk cache would keep a copy of a photo after its deletion.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      onDisplay={() => tracker?.settleImage(imageId)}
      onError={handleError}
    />
  );
}
