import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { ViewRef } from '@/services/Album';

import { type ImageTracker, ImageTrackerContext } from '../photos/TrackedImage';

interface ExportCanvasProps {
  /** Returns opaque content that is `width` points wide and has at least one `TrackedImage`. */
  renderContent: (width: number) => ReactElement;
  /** Called once: with the view when its images have loaded, or with null after the timeout. */
  onSettled: (viewRef: ViewRef | null) => void;
}

const EXPORT_WIDTH_PX = 1200;
const LOAD_TIMEOUT_MS = 15_000;

/** Lays content out off screen at the size of the saved image, so the capture is never scaled up. */
export function ExportCanvas({ renderContent, onSettled }: ExportCanvasProps): ReactElement {
  const viewRef = useRef<View>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [tracker] = useState(() => createImageTracker(() => setIsLoaded(true)));
  const reportResult = useEffectEvent(onSettled);
  const width = Math.ceil(EXPORT_WIDTH_PX / PixelRatio.get());

  useEffect(() => {
    if (isLoaded) return reportResult(viewRef);

    const timer = setTimeout(() => reportResult(null), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <View aria-hidden style={[styles.offScreen, { width, left: -2 * width }]}>
      <View ref={viewRef} testID="export-canvas" collapsable={false}>
        <ImageTrackerContext value={tracker}>{renderContent(width)}</ImageTrackerContext>
      </View>
    </View>
  );
}

function createImageTracker(onAllSettled: () => void): ImageTracker {
  const pendingImageIds = new Set<string>();
  return {
    addImage: (imageId) => {
      pendingImageIds.add(imageId);
    },
    settleImage: (imageId) => {
      pendingImageIds.delete(imageId);
      if (pendingImageIds.size === 0) onAllSettled();
    },
  };
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0 },
});
