import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, SPACING } from '@/theme';
import { AppText } from './AppText';

/** The height of the floating tab bar with its margins, above the bottom inset. */
export const TAB_BAR_CLEARANCE = 92;

interface TabScreenProps {
  title?: string;
  /** Identifies the content; a change scrolls to the top. */
  contentKey?: string;
}

/** The scrolling body of a tab, clear of the status bar and the floating tab bar. */
export function TabScreen({
  title,
  contentKey,
  children,
}: PropsWithChildren<TabScreenProps>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  return (
    <View style={[layout.fill, { paddingTop: top }]}>
      <ScrollView
        ref={scrollRef}
        showsVerticalScrollIndicator={false}
        // Touches in a Panel pass through this view, which would use the first to hide the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + TAB_BAR_CLEARANCE }]}
      >
        {title && (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        )}
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
