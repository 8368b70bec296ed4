import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCompact } from '@/hooks/useIsCompact';
import { createThemedStyles, layout, SPACING } from '@/theme';

/** Leaves room for the error message under a focused field. */
export const FOCUSED_FIELD_MARGIN = 40;

export interface PageProps {
  children: ReactNode;
  /** Stays above the keyboard and the home indicator; holds the primary action. */
  footer?: ReactNode;
  /** Set it when the content is a virtualized list, which scrolls and pads itself. */
  hasOwnScrolling?: boolean;
}

interface PageFrameProps extends PageProps {
  /** The distance from the top of the window to the parent view. */
  parentTop?: number;
}

/** The body of a Screen or Sheet: content and footer, kept clear of the keyboard. */
export function Page(props: PageFrameProps): ReactElement {
  const { children, footer, hasOwnScrolling, parentTop = 0 } = props;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerPadding = isCompact ? SPACING.xs : SPACING.md;

  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottom)}
      style={[styles.footer, { paddingTop: footerPadding, paddingBottom: bottom + footerPadding }]}
    >
      {footer}
    </View>
  ) : null;

  if (hasOwnScrolling) {
    // `automaticOffset` would measure the position once, while a sheet is still below the screen.
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={parentTop - bottom}
        style={layout.fill}
      >
        <View style={[layout.fill, !footer && { paddingBottom: bottom }]}>{children}</View>
        {footerView}
      </KeyboardAvoidingView>
    );
  }

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={layout.fill}
        contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom + SPACING.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>{footerView}</KeyboardStickyView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
