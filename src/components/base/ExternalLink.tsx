import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showToast } from '@/store/toastStore';
import { layout, TOUCH_TARGET } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ExternalLinkProps {
  label: string;
  /** Read by screen readers before `label`, where the label alone does not name the target. */
  subject?: string;
  url: string;
}

export function ExternalLink({ label, subject, url }: ExternalLinkProps): ReactElement {
  const { t } = useTranslation();
  const showFailure = (): void =>
    showToast({ message: t('common.errors.linkFailed'), tone: 'error' });

  return (
    <Touchable
      role="link"
      aria-label={subject ? `${subject}: ${label}` : label}
      onPress={() => void openURL(url).catch(showFailure)}
      style={[layout.tightRow, styles.link]}
    >
      <AppText variant="action" color="primaryText">
        {label}
      </AppText>
      <Icon name="open-outline" size={15} color="primaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { minHeight: TOUCH_TARGET } });
