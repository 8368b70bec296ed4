import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Notice, Panel } from '@/components/base';
import { useAccount } from '@/hooks/useAccount';
import { useLocalMutation } from '@/hooks/useLocalData';
import { useSignOut } from '@/hooks/useSignOut';
import { uploadBeforeSignOut } from '@/services/signOut';
import { layout } from '@/theme';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSignOut();
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const upload = useLocalMutation(
    () => uploadBeforeSignOut(account),
    (remainingCount) => (remainingCount > 0 ? setUnsyncedCount(remainingCount) : signOut.mutate()),
  );
  const closePanel = (): void => setUnsyncedCount(0);

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        isLoading={upload.isPending || signOut.isPending}
        onPress={() => upload.mutate()}
      />
      {unsyncedCount > 0 && (
        <Panel title={t('settings.signOut.title')} onClose={closePanel}>
          <Notice
            tone="warning"
            message={t('settings.signOut.warning', { count: unsyncedCount })}
          />
          <AppText color="textSecondary">{t('settings.signOut.advice')}</AppText>
          <View style={layout.tightStack}>
            <Button label={t('settings.signOut.stay')} onPress={closePanel} />
            <Button
              variant="danger"
              label={t('settings.signOut.confirm')}
              onPress={() => {
                closePanel();
                signOut.mutate();
              }}
            />
          </View>
        </Panel>
      )}
    </>
  );
}
