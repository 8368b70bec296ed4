import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme';

/** The scrolling body of an estimate tab. Add Food keeps `actions` above the keyboard. */
export function TabPage({
  actions,
  children,
}: PropsWithChildren<{ actions?: ReactNode }>): ReactElement {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {actions && <View style={styles.actions}>{actions}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  actions: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
