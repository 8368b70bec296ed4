import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, layout, RADII, SPACING } from '@/theme';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { PanelContent } from './PanelContent';

interface PanelProps {
  title: string;
  onClose: () => void;
  /** Stays visible above the keyboard while the content scrolls. */
  footer?: ReactNode;
}

/** A short menu, form or confirmation at the bottom of the screen; open while it is mounted. */
export function Panel({
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<PanelProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  // The number pads of iOS have no key that closes them, so a tap outside must not lose the input.
  function dismissKeyboardOrClose(): void {
    if (KeyboardController.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Dialog onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.container}
      >
        <Pressable
          role="none"
          aria-hidden
          onPress={dismissKeyboardOrClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.panel, { marginTop: top + SPACING.lg, paddingBottom: bottom }]}>
          <View style={[layout.row, styles.header]}>
            <AppText role="heading" variant="heading" style={layout.grow}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              variant="neutral"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <PanelContent>{children}</PanelContent>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
