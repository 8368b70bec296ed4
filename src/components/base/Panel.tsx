import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, layout, RADII, SPACING } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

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

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.backdrop}
      >
        <Pressable role="none" aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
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
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
}));
