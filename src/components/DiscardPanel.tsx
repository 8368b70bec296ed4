import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';
import { layout } from '@/theme';
import { AppText, Button, Panel } from './base';

/** Asks the question that `guard` is waiting for. */
export function DiscardPanel({ guard }: { guard: DiscardGuard }): ReactElement | null {
  const { t } = useTranslation();
  if (!guard.isConfirming) return null;
  return (
    <Panel title={t('foodForm.discard.title')} onClose={guard.cancelDiscard}>
      <AppText color="textSecondary">{t('foodForm.discard.message')}</AppText>
      <View style={layout.tightStack}>
        <Button label={t('foodForm.discard.keep')} onPress={guard.cancelDiscard} />
        <Button
          label={t('foodForm.discard.confirm')}
          variant="danger"
          onPress={guard.confirmDiscard}
        />
      </View>
    </Panel>
  );
}
