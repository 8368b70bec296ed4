import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Gradient, Icon, Touchable, type IconName } from '@/components/base';
import { playHaptic } from '@/services/device/haptics';
import { useDayStore } from '@/store/dayStore';
import { createThemedStyles, layout, RADII, SPACING, useTheme } from '@/theme';
import { useOpenAddFood } from './entitlementGate';
import type { TabRoutes } from './routes';

const BAR_HEIGHT = 62;
/** The bar has a fixed height, so its labels grow less than other text. */
const MAX_LABEL_SCALE = 1.15;

const TAB_ICONS: Record<keyof TabRoutes, { selected: IconName; idle: IconName }> = {
  Today: { selected: 'today', idle: 'today-outline' },
  Progress: { selected: 'stats-chart', idle: 'stats-chart-outline' },
  Settings: { selected: 'settings', idle: 'settings-outline' },
};

function ScanButton({ isOnToday }: { isOnToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openAddFood = useOpenAddFood();

  function openScanner(): void {
    const { today, selectedDate } = useDayStore.getState();
    const date = isOnToday ? selectedDate : today;
    openAddFood({ date }, 'barcode');
  }

  return (
    <Touchable aria-label={t('common.scanBarcode')} onPress={openScanner} style={styles.scanShadow}>
      <Gradient style={[layout.center, styles.scanButton]}>
        <Icon name="barcode-outline" size={28} color="onAccent" />
      </Gradient>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      {/* Fades out the content that scrolls under the bar. */}
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.45]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          const color = isSelected ? 'primaryText' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => {
                playHaptic('selection');
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              style={[layout.center, styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']} color={color} />
              <AppText
                variant="tab"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <ScanButton isOnToday={state.index === 0} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  fade: {
    position: 'absolute',
    top: -SPACING.lg,
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  bar: {
    flex: 1,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, gap: 2, borderRadius: RADII.pill },
  selectedTab: { backgroundColor: colors.primaryTint },
  scanShadow: { borderRadius: RADII.pill, boxShadow: shadows.accent },
  scanButton: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
}));
