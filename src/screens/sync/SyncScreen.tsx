import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Badge, Button, EmptyState, Screen } from '@/components/base';
import { useAccount } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalData';
import { useSyncStatus } from '@/hooks/useSync';
import { layout, SPACING } from '@/theme';
import { RejectedRecordCard } from './RejectedRecordCard';
import { useSyncState, type SyncState } from './useSyncState';

const STATE_ILLUSTRATIONS: Record<SyncState, string> = {
  synced: 'lock',
  pending: 'hourglass',
  offline: 'cloud',
  unavailable: 'cloud',
  rejected: 'warning',
};

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { state, title, countText } = useSyncState();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const rejectedMutations = useLocalQuery(['rejectedMutations'], ({ sync }) =>
    sync.getRejectedMutations(),
  );
  const isRejected = state === 'rejected';

  const summary = (
    <EmptyState
      illustration={STATE_ILLUSTRATIONS[state]}
      title={title}
      message={t(`sync.explanation.${state}`)}
    >
      {countText && (
        <View style={layout.center}>
          <Badge label={countText} tone={isRejected ? 'warning' : 'info'} />
        </View>
      )}
    </EmptyState>
  );

  return (
    <Screen
      title={t('sync.title')}
      hasOwnScrolling={isRejected}
      footer={
        <Button
          icon="sync"
          label={t('sync.syncNow')}
          isLoading={isSyncing}
          onPress={() => void account.sync.synchronize()}
        />
      }
    >
      {isRejected ? (
        <FlatList
          data={rejectedMutations}
          keyExtractor={(mutation) => mutation.id}
          renderItem={({ item }) => <RejectedRecordCard mutation={item} />}
          ListHeaderComponent={summary}
          contentContainerStyle={styles.list}
        />
      ) : (
        summary
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
