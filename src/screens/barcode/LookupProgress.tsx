import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText, Button } from '@/components/base';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, layout, RADII, SPACING, useTheme } from '@/theme';

/** A product on the phone is found within the delay, so the cover does not flash. */
const COVER_ANIMATION = FadeIn.delay(150).duration(150);

interface LookupProgressProps {
  barcode: string;
  onCancel: () => void;
}

/** Covers the camera preview while a code is looked up. */
export function LookupProgress({ barcode, onCancel }: LookupProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(t('barcode.lookingUp'));
  return (
    <Animated.View
      entering={COVER_ANIMATION}
      style={[StyleSheet.absoluteFill, layout.center, styles.cover]}
    >
      <ActivityIndicator size="large" color={colors.primary} />
      <View role="status">
        <AppText variant="heading" isCentered>
          {t('barcode.lookingUp')}
        </AppText>
        <AppText color="textSecondary" isCentered isNumeric>
          {barcode}
        </AppText>
      </View>
      <Button label={t('common.cancel')} variant="secondary" isSmall onPress={onCancel} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.summary,
    backgroundColor: colors.card,
  },
}));
