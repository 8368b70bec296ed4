import type { ReactElement } from 'react';
import { AppText, Icon, Touchable } from '@/components/base';
import { useMainNavigation } from '@/navigation/routes';
import { createThemedStyles, layout, RADII, SPACING, TOUCH_TARGET } from '@/theme';
import { useSyncState } from './useSyncState';

/** Renders nothing while uploads succeed, so that it does not flicker after each write. */
export function SyncIndicator(): ReactElement | null {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { state, icon, title, recordCount, countText } = useSyncState();
  if (state === 'synced' || state === 'pending') return null;

  const isRejected = state === 'rejected';
  const color = isRejected ? 'warning' : 'textSecondary';
  return (
    <Touchable
      aria-label={countText ? `${title}. ${countText}` : title}
      onPress={() => navigation.navigate('Sync')}
      style={[layout.tightRow, styles.pill, isRejected && styles.warningPill]}
    >
      <Icon name={icon} size={19} color={color} />
      {recordCount > 0 && (
        <AppText variant="label" color={color} isNumeric>
          {recordCount}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
  warningPill: { backgroundColor: colors.warningTint },
}));
