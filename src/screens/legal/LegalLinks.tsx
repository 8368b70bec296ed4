import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/base';
import type { LegalRoutes } from '@/navigation/routes';

/** The children are further links in the same row. */
export function LegalLinks({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<LegalRoutes>>();
  return (
    <View style={styles.links}>
      {children}
      <Button
        isSmall
        variant="quiet"
        label={t('legal.termsLink')}
        onPress={() => navigation.navigate('Terms')}
      />
      <Button
        isSmall
        variant="quiet"
        label={t('legal.privacyLink')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
