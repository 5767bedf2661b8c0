import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraPreviewProps } from '@/services/Camera';

import { WebcamFrameSource } from './WebcamFrameSource';

const VIDEO_CONSTRAINTS: MediaTrackConstraints = { facingMode: 'user', width: 960, height: 720 };

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};

export function WebcamPreview({ onReady, onError, children }: CameraPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const trackRequest = navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS }).then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
        return stream.getTracks();
      },
      () => {
        if (videoRef.current) reportError();
        return [];
      },
    );
    return () => void trackRequest.then((tracks) => tracks.forEach((track) => track.stop()));
  }, []);

  return (
    <View style={styles.fill}>
      <video
        ref={videoRef}
        aria-hidden
        autoPlay
        muted
        playsInline
        onPlaying={(event) => onReady(new WebcamFrameSource(event.currentTarget))}
        style={VIDEO_STYLE}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
