import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { undoToast, useToastStore, type Toast } from '@/store/toastStore';
import { createThemedStyles, layout, RADII, SPACING, TOUCH_TARGET } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TAB_BAR_CLEARANCE } from './TabScreen';
import { Touchable } from './Touchable';

const MAX_VISIBLE_TOASTS = 2;

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  useAnnouncement(toast.message);

  return (
    <Animated.View role="status" entering={FadeInDown.duration(200)} style={styles.toast}>
      {toast.tone === 'error' && <Icon name="alert-circle" size={20} color="onInverse" />}
      <AppText variant="action" color="onInverse" numberOfLines={3} style={styles.message}>
        {toast.message}
      </AppText>
      {toast.onUndo && (
        <Touchable onPress={() => undoToast(toast)} style={[layout.center, styles.undo]}>
          <AppText variant="action" color="onInverseAction">
            {t('common.undo')}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toasts = useToastStore((state) => state.toasts);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.host, { bottom: bottom + TAB_BAR_CLEARANCE }]}
    >
      {toasts.slice(-MAX_VISIBLE_TOASTS).map((toast) => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  undo: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
}));
