import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';
import { SPACING } from '@/theme';
import { FOCUSED_FIELD_MARGIN } from './Page';

/** Scrolls the focused field into view when the keyboard shortens the panel, which iOS does not do. */
export function PanelContent({ children }: PropsWithChildren): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<HostInstance | null>(null);
  const previousHeight = useRef(0);

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    const visibleHeight = nativeEvent.layout.height;
    const hasShrunk = visibleHeight < previousHeight.current;
    previousHeight.current = visibleHeight;
    if (!hasShrunk || !contentRef.current) return;
    focusedField.current?.measureLayout(contentRef.current, (...[, top, , height]) => {
      const offset = Math.min(top, top + height + FOCUSED_FIELD_MARGIN - visibleHeight);
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={revealFocusedField}>
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={(event) => (focusedField.current = event.target)}
        onBlur={(event) => {
          if (event.target === focusedField.current) focusedField.current = null;
        }}
        style={styles.content}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
});
