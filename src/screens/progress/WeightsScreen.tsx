import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  IconButton,
  Screen,
  SkeletonRows,
  Touchable,
} from '@/components/base';
import type { WeightEntry } from '@/domain/records';
import { convertFromMetric } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalData';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { useEntitlementGate } from '@/navigation/entitlementGate';
import { useDayStore } from '@/store/dayStore';
import { layout, SPACING } from '@/theme';
import { WeightPanel } from './WeightPanel';

export function WeightsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDate } = useFormatter();
  const today = useDayStore((state) => state.today);
  const unit = useWeightUnit();
  const checkEntitlement = useEntitlementGate();
  const deleteRecords = useUndoableDelete();
  const allWeights = useLocalQuery(['weights'], ({ weights }) => weights.getWeights());
  const [panel, setPanel] = useState<{ weight?: WeightEntry } | null>(null);

  function openPanel(weight?: WeightEntry): void {
    if (checkEntitlement()) setPanel({ weight });
  }

  function renderWeight({ item: weight }: { item: WeightEntry }): ReactElement {
    const name = `${formatNumber(convertFromMetric(weight.kg, unit), 1)} ${unit.symbol}`;
    const date = formatRelativeDate(weight.date, today);
    return (
      <Card isFlush style={[layout.tightRow, styles.card]}>
        <Touchable onPress={() => openPanel(weight)} style={[layout.row, layout.grow, styles.row]}>
          <AppText color="textSecondary" style={layout.grow}>
            {date}
          </AppText>
          <AppText variant="section" isNumeric>
            {name}
          </AppText>
        </Touchable>
        <IconButton
          icon="trash-outline"
          label={t('progress.deleteWeight', { date })}
          onPress={() => deleteRecords({ ids: [weight.id], name })}
        />
      </Card>
    );
  }

  return (
    <Screen
      title={t('progress.allWeights')}
      hasOwnScrolling
      footer={<Button label={t('progress.addWeight')} onPress={() => openPanel()} />}
    >
      <FlatList
        data={allWeights}
        keyExtractor={(weight) => weight.id}
        renderItem={renderWeight}
        initialNumToRender={14}
        ListEmptyComponent={
          allWeights ? (
            <EmptyState
              illustration="scale"
              title={t('progress.noWeights')}
              message={t('progress.weightHint')}
            />
          ) : (
            <SkeletonRows rowCount={6} />
          )
        }
        contentContainerStyle={styles.content}
      />
      {panel && <WeightPanel weight={panel.weight} onClose={() => setPanel(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
  card: { paddingRight: SPACING.xs },
  row: { minHeight: 54, paddingLeft: SPACING.lg },
});
