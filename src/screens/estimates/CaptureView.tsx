import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, Icon, Touchable } from '@/components/base';
import { CameraHint } from '@/components/camera/CameraHint';
import { CameraPreview } from '@/components/camera/CameraPreview';
import { MASK_SHADOW } from '@/components/camera/cameraMask';
import type { CameraControls } from '@/components/camera/LiveCamera';
import type { ImageKind } from '@/services/api/estimatesApi';
import { playHaptic } from '@/services/device/haptics';
import { pickImage } from '@/services/device/images';
import { createThemedStyles, layout, RADII, SPACING, useTheme } from '@/theme';

const LIBRARY_BUTTON_SIZE = 56;

/** Resolves to the URI of a picture, or to null when the user gave up. */
export type ImageSource = () => Promise<string | null>;

interface CaptureViewProps {
  kind: ImageKind;
  isBusy: boolean;
  onCapture: (source: ImageSource) => void;
}

function CaptureOverlay(props: CaptureViewProps & CameraControls): ReactElement {
  const { kind, isBusy, isReady, takePicture, onCapture } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  function capturePicture(): void {
    playHaptic('impact');
    onCapture(async () => (await takePicture()).uri);
  }

  return (
    <View style={[layout.fill, layout.stack, styles.overlay]}>
      <View style={[layout.fill, layout.center]}>
        <View style={[styles.guide, styles[kind]]} />
      </View>
      <CameraHint text={t(`estimates.${kind}.aim`)} />
      <View style={styles.controls}>
        <Touchable
          aria-label={t('estimates.pickImage')}
          disabled={isBusy}
          onPress={() => onCapture(pickImage)}
          style={[layout.center, styles.library]}
        >
          <Icon name="images-outline" size={26} color="onAccent" />
        </Touchable>
        <Touchable
          aria-label={t('estimates.takePicture')}
          aria-busy={isBusy}
          disabled={!isReady || isBusy}
          onPress={capturePicture}
          style={styles.shutter}
        >
          <View style={[layout.fill, layout.center, styles.shutterDisc]}>
            {isBusy && <ActivityIndicator color={colors.accent} />}
          </View>
        </Touchable>
        <View style={styles.spacer} />
      </View>
    </View>
  );
}

/** The camera with its shutter. The photo library stays available while the camera is not. */
export function CaptureView(props: CaptureViewProps): ReactElement {
  const { kind, isBusy, onCapture } = props;
  const { t } = useTranslation();
  return (
    <CameraPreview
      purpose={t(`estimates.${kind}.purpose`)}
      renderOverlay={(controls) => <CaptureOverlay {...props} {...controls} />}
      fallbackAction={
        <Button
          label={t('estimates.pickImage')}
          icon="images-outline"
          variant="secondary"
          isLoading={isBusy}
          onPress={() => onCapture(pickImage)}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { paddingTop: SPACING.xxl, paddingBottom: SPACING.lg },
  guide: { height: '100%', borderWidth: 2.5, borderColor: colors.onAccent, boxShadow: MASK_SHADOW },
  photo: { maxHeight: 280, aspectRatio: 1, borderRadius: RADII.pill },
  label: { width: '68%', maxHeight: 380, borderRadius: RADII.card },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  library: {
    width: LIBRARY_BUTTON_SIZE,
    height: LIBRARY_BUTTON_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
  spacer: { width: LIBRARY_BUTTON_SIZE },
  shutter: {
    width: 80,
    height: 80,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: colors.onAccent,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
  shutterDisc: { borderRadius: RADII.pill, backgroundColor: colors.onAccent },
}));
