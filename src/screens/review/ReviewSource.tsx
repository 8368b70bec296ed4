import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/base';
import { DraftImage } from '@/components/camera/DraftImage';
import { createThemedStyles, RADII, SPACING } from '@/theme';

const PHOTO_HEIGHT_RATIO = 0.19;

interface ReviewSourceProps {
  text: string | null;
  photoUri?: string;
}

/** The photo or the text that the estimate was made from. */
export function ReviewSource({ text, photoUri }: ReviewSourceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  if (photoUri)
    return <DraftImage uri={photoUri} style={{ height: height * PHOTO_HEIGHT_RATIO }} />;
  return (
    <View style={styles.quote}>
      <AppText numberOfLines={5}>{t('estimates.review.quote', { text })}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryTint,
  },
}));
