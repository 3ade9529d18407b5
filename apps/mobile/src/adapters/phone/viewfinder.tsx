import { File } from 'expo-file-system';
import CameraIcon from 'lucide-react-native/icons/camera';
import { useRef, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CaptureResult, PhotoCaptureProps } from '../../services/camera';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { shrinkPhoto } from '../shrink-photo';

const PREVIEW_HEIGHT_SHARE = 0.55;
const UNAVAILABLE: CaptureResult = { status: 'failed', failure: 'unavailable' };

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function Viewfinder({ onResult }: PhotoCaptureProps) {
  const device = useCameraDevice('back');
  // The default is 12 megapixels, and HEIC on iOS.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const { height } = useWindowDimensions();
  const [hasStarted, setHasStarted] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const hasReported = useRef(false);

  /** A photo that finishes after the student has closed the camera must not be sent. */
  function reportFirstResult(result: CaptureResult) {
    if (hasReported.current) return;
    hasReported.current = true;
    onResult(result);
  }

  async function capturePhoto() {
    setIsCapturing(true);
    try {
      const flashMode = device?.hasFlash ? 'auto' : 'off';
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      reportFirstResult(await shrinkPhoto(`file://${filePath}`, (uri) => new File(uri).delete()));
    } catch {
      reportFirstResult(UNAVAILABLE);
    }
  }

  return (
    <Sheet
      title="Scan the label"
      onClose={() => reportFirstResult({ status: 'cancelled' })}
      footer={
        <Button
          label="Take photo"
          icon={CameraIcon}
          isDisabled={!hasStarted}
          isBusy={isCapturing}
          onPress={() => void capturePhoto()}
        />
      }
    >
      <View style={[styles.preview, { height: height * PREVIEW_HEIGHT_SHARE }]}>
        {device && (
          <Camera
            device={device}
            outputs={[photoOutput]}
            isActive={appState !== 'background'}
            enableNativeTapToFocusGesture
            // Android's default surface cannot be clipped or faded with the sheet.
            implementationMode="compatible"
            onStarted={() => setHasStarted(true)}
            onError={() => reportFirstResult(UNAVAILABLE)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Text variant="detail" colour="muted" align="center">
        Hold the bottle upright, and fill the frame with its front label.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADIUS, overflow: 'hidden', backgroundColor: 'black' },
});
