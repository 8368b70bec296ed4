import { CameraView, type CameraCapturedPicture, type CameraViewProps } from 'expo-camera';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme';
import { IconButton } from '../base';

export interface CameraControls {
  /** False until the camera can take a picture. */
  isReady: boolean;
  takePicture: () => Promise<CameraCapturedPicture>;
}

export interface LiveCameraProps extends Pick<
  CameraViewProps,
  'barcodeScannerSettings' | 'onBarcodeScanned'
> {
  /** Returns the content of a view that covers the running preview. */
  renderOverlay: (controls: CameraControls) => ReactNode;
  /** Called each time the camera has started. */
  onReady?: () => void;
  onError: () => void;
}

export function LiveCamera(props: LiveCameraProps): ReactElement {
  const { renderOverlay, onReady, onError, ...scannerProps } = props;
  const { t } = useTranslation();
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePicture(): Promise<CameraCapturedPicture> {
    if (!camera) throw new Error('takePicture was called while the camera is not mounted');
    return camera.takePictureAsync();
  }

  return (
    <>
      <CameraView
        {...scannerProps}
        ref={setCamera}
        facing="back"
        enableTorch={isTorchOn}
        onCameraReady={() => {
          setIsReady(true);
          onReady?.();
        }}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
      <View style={StyleSheet.absoluteFill}>{renderOverlay({ isReady, takePicture })}</View>
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'tinted' : 'onMedia'}
          label={t(isTorchOn ? 'barcode.camera.torchOff' : 'barcode.camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  torch: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
