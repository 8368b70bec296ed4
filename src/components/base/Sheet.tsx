import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, layout, RADII, SPACING } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Page, type PageProps } from './Page';
import { LightStatusBar } from './StatusBar';

interface SheetProps extends PageProps {
  /** Text, or a control such as the slot switcher. */
  title: ReactNode;
  /** Shows a back arrow, for a sheet that continues another. */
  hasBackButton?: boolean;
  /** Replaces going back when the close button is pressed. */
  onClose?: () => void;
}

/** The frame of a route in the navigator's sheet group. */
export function Sheet({ title, hasBackButton, onClose, ...pageProps }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const goBack = (): void => navigation.goBack();
  const marginTop = top + SPACING.sm;

  return (
    <View
      aria-modal
      onAccessibilityEscape={hasBackButton ? goBack : (onClose ?? goBack)}
      style={[styles.sheet, { marginTop }]}
    >
      <LightStatusBar />
      <View style={styles.handle} />
      <View style={[styles.header, hasBackButton && styles.headerWithBackButton]}>
        {hasBackButton && (
          <IconButton icon="chevron-back" color="text" label={t('common.back')} onPress={goBack} />
        )}
        <View style={layout.grow}>
          {typeof title === 'string' ? (
            <AppText role="heading" variant="heading" numberOfLines={1}>
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        <IconButton
          icon="close"
          variant="neutral"
          label={t('common.close')}
          onPress={onClose ?? goBack}
        />
      </View>
      <Page {...pageProps} parentTop={marginTop} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  headerWithBackButton: { paddingLeft: SPACING.xs },
}));
