import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useForeground } from '@/hooks/useForeground';
import { useIsInBackground } from '@/hooks/useIsInBackground';
import { createThemedStyles, RADII } from '@/theme';
import { CameraFailure, CameraPermission } from './CameraUnavailable';
import { LiveCamera, type LiveCameraProps } from './LiveCamera';

const PREVIEW_BACKGROUND = '#0B1120';

interface CameraPreviewProps extends Omit<LiveCameraProps, 'onError'> {
  /** One sentence that says what the camera is needed for. */
  purpose: string;
  /** Shown while the camera cannot be used, such as a button that opens the photo library. */
  fallbackAction?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * The camera with its permission and failure states. It fills the free height of its parent, which
 * should scroll, and it runs only while its screen is focused and the app is in the foreground.
 */
export function CameraPreview(props: CameraPreviewProps): ReactElement {
  const { purpose, fallbackAction, style, ...cameraProps } = props;
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasFailed, setHasFailed] = useState(false);

  useForeground(() => {
    setHasFailed(false);
    void refreshPermission();
  });

  if (permission && !permission.granted) {
    return (
      <View style={[styles.frame, styles.message, style]}>
        <CameraPermission
          permission={permission}
          purpose={purpose}
          onRequest={() => void requestPermission()}
        >
          {fallbackAction}
        </CameraPermission>
      </View>
    );
  }

  if (hasFailed) {
    return (
      <View style={[styles.frame, styles.message, style]}>
        <CameraFailure onRetry={() => setHasFailed(false)}>{fallbackAction}</CameraFailure>
      </View>
    );
  }

  return (
    <View style={[styles.frame, styles.preview, style]}>
      {/* Unmounting is the only way to release the camera on Android. */}
      {permission && isFocused && !isInBackground && (
        <LiveCamera {...cameraProps} onError={() => setHasFailed(true)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flexGrow: 1, minHeight: 240, overflow: 'hidden', borderRadius: RADII.summary },
  preview: { backgroundColor: PREVIEW_BACKGROUND },
  message: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
}));
