import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/base';
import { CameraHint } from '@/components/camera/CameraHint';
import { MASK_SHADOW } from '@/components/camera/cameraMask';
import { createThemedStyles, layout, RADII, SPACING } from '@/theme';

interface ViewfinderProps {
  repeatedBarcode: string | null;
  onRescan: (barcode: string) => void;
}

export function Viewfinder({ repeatedBarcode, onRescan }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[layout.fill, layout.center]}>
      <View style={layout.fill} />
      <View style={styles.frame} />
      <View style={[layout.fill, styles.caption]}>
        {repeatedBarcode ? (
          <Chip
            icon="refresh"
            label={t('barcode.scanSameAgain')}
            onPress={() => onRescan(repeatedBarcode)}
          />
        ) : (
          <CameraHint text={t('barcode.aim')} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '76%',
    maxWidth: 300,
    height: 160,
    borderWidth: 3,
    borderColor: colors.onAccent,
    borderRadius: RADII.card,
    boxShadow: MASK_SHADOW,
  },
  caption: { maxWidth: '100%', marginTop: SPACING.lg },
}));
