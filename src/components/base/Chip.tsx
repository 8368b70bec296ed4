import type { ReactElement } from 'react';
import { createThemedStyles, RADII, SPACING, TOUCH_TARGET } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Illustration } from './Illustration';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  illustration?: string;
  /** Makes the chip one choice of a group; omit it for an action. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, illustration, isSelected }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, illustration ? styles.illustrated : null, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={17} color={isSelected ? 'onAccent' : 'primary'} />}
      {illustration && <Illustration name={illustration} size={24} />}
      <AppText variant="action" color={isSelected ? 'onAccent' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  illustrated: { paddingLeft: SPACING.sm, paddingRight: SPACING.md },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
