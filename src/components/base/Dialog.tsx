import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Modal, Platform, View } from 'react-native';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { createThemedStyles } from '@/theme';

/** Android ignores a request for the keyboard until the window has focus, shortly after `onShow`. */
const WINDOW_FOCUS_DELAY_MS = Platform.OS === 'android' ? 120 : 0;

/** Whether the surrounding Dialog can show the keyboard yet; null outside a Dialog. */
export const DialogReadinessContext = createContext<boolean | null>(null);

/**
 * A native window over a dimmed screen; open while it is mounted. iOS cannot present one while it
 * dismisses another, so consecutive steps must share a Dialog.
 */
export function Dialog({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactElement {
  const styles = useStyles();
  const [isShown, setIsShown] = useState(false);
  const isReady = useDebouncedValue(isShown, WINDOW_FOCUS_DELAY_MS) === true;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <DialogReadinessContext value={isReady}>
        <View onAccessibilityEscape={onClose} style={styles.backdrop}>
          {children}
        </View>
      </DialogReadinessContext>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
}));
