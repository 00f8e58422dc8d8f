import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '../photos';
import { uriOf } from './paths';

export default function CameraViewfinder({
  ref,
  active,
  onReady,
  onError,
}: ViewfinderProps): ReactNode {
  const output = usePhotoOutput({
    // The smallest common size that is no smaller than what we keep.
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    takePhoto: async () =>
      uriOf((await output.capturePhotoToFile({}, {})).filePath),
  }));

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={active}
      outputs={[output]}
      resizeMode="contain"
      // Held flat over a bill, a phone cannot tell which way is up.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
    />
  );
}
