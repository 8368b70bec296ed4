import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '@/theme';

interface CardProps extends ViewProps {
  /** Removes the padding, for rows that reach the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isFlush ? styles.flush : styles.padded, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: shadows.card,
  },
  padded: { padding: SPACING.lg },
  flush: { overflow: 'hidden' },
}));
