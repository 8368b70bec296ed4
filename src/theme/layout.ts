import { StyleSheet } from 'react-native';
import { SPACING } from './tokens';

/** Arrangements that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the remaining width of a row and lets its text shorten. */
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  baselineRow: { flexDirection: 'row', alignItems: 'baseline', flexWrap: 'wrap', columnGap: 6 },
  /** Side-by-side cards or fields, aligned at the top. */
  columns: { flexDirection: 'row', gap: SPACING.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stack: { gap: SPACING.md },
  tightStack: { gap: SPACING.sm },
});
