import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '@/components/base';
import { MACROS } from '@/components/food/macros';
import type { IntakeSummary } from '@/domain/progress';
import { useFormatter } from '@/hooks/useFormatter';
import { layout, RADII, useTheme } from '@/theme';
import { LegendItem } from './LegendItem';

export function MacroSplitCard({ summary }: { summary: IntakeSummary }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatGrams } = useFormatter();
  const { macroPercents, average } = summary;

  return (
    <Card role="group" aria-label={t('progress.macroSplit')} style={layout.stack}>
      <View style={styles.bar}>
        {MACROS.map(({ name }) => (
          <View
            key={name}
            style={[styles.segment, { flex: macroPercents[name], backgroundColor: colors[name] }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {MACROS.map(({ name, field }) => (
          <View key={name} accessible style={layout.shrink}>
            <LegendItem color={name} label={t(`common.macros.${name}`)} />
            <View style={layout.baselineRow}>
              <AppText variant="section">{`${macroPercents[name]}%`}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {formatGrams(Math.round(average[field]))}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 12, borderRadius: RADII.pill },
  legend: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
});
