import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '@/components/base';
import { createThemedStyles, layout, RADII } from '@/theme';

const BENEFITS = [
  { name: 'dishes', icon: 'restaurant' },
  { name: 'input', icon: 'barcode' },
  { name: 'progress', icon: 'trending-up' },
] as const;

export function Benefits(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={layout.row}>
          <View style={[layout.center, styles.icon]}>
            <Icon name={icon} size={15} color="primary" />
          </View>
          <AppText style={layout.grow}>{t(`paywall.benefits.${name}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: 6 },
  icon: { width: 28, height: 28, borderRadius: RADII.pill, backgroundColor: colors.primaryTint },
}));
