import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, SPACING } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Page, type PageProps } from './Page';

interface ScreenProps extends PageProps {
  title: string;
  headerAction?: ReactNode;
}

/** A full screen with a back button and a title. */
export function Screen({ title, headerAction, ...pageProps }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <View
      onAccessibilityEscape={() => navigation.goBack()}
      style={[layout.fill, { paddingTop: top }]}
    >
      <View style={[layout.tightRow, styles.header]}>
        <IconButton
          icon="chevron-back"
          color="text"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <AppText role="heading" variant="heading" numberOfLines={2} style={layout.grow}>
          {title}
        </AppText>
        {headerAction}
      </View>
      <Page {...pageProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm, paddingLeft: SPACING.xs, paddingRight: SPACING.lg },
});
