import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Button, Card } from '@/components/base';
import { createThemedStyles, layout, RADII, SPACING, useTheme } from '@/theme';

interface LookupProgressProps {
  barcode: string;
  onCancel: () => void;
}

/** Covers the camera preview while a code is looked up. */
export function LookupProgress({ barcode, onCancel }: LookupProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, layout.center, styles.backdrop]}>
      <Card style={[layout.center, styles.card]}>
        <ActivityIndicator size="large" color={colors.primary} />
        <View role="status" aria-live="polite">
          <AppText variant="row" isCentered>
            {t('barcode.lookingUp')}
          </AppText>
          <AppText color="textSecondary" isCentered isNumeric>
            {barcode}
          </AppText>
        </View>
        <Button label={t('common.cancel')} variant="text" isSmall onPress={onCancel} />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { padding: SPACING.lg, borderRadius: RADII.summary, backgroundColor: colors.scrim },
  card: { minWidth: 220, gap: SPACING.sm, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
}));
