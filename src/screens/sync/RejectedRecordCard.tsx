import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, IllustrationTile, Panel } from '@/components/base';
import type { RecordVersion } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalMutation } from '@/hooks/useLocalData';
import type { Formatter } from '@/i18n/formatter';
import { layout } from '@/theme';

interface RecordSummary {
  illustration: string;
  name?: string;
  date?: string;
}

function summarizeRecord({ type, data }: RecordVersion, formatter: Formatter): RecordSummary {
  if (!data) return { illustration: 'memo' };
  switch (type) {
    case 'logEntry':
      return { illustration: data.illustration, name: formatter.formatName(data), date: data.date };
    case 'food':
      return { illustration: data.illustration, name: formatter.formatName(data) };
    case 'savedMeal':
      return { illustration: 'pot', name: data.name };
    case 'weight':
      return { illustration: 'scale', date: data.date };
    case 'target':
      return { illustration: 'target', date: data.validFrom };
    default:
      return { illustration: 'memo' };
  }
}

interface RejectedRecordCardProps {
  mutation: RecordVersion & { mutationId: string };
}

export function RejectedRecordCard({ mutation }: RejectedRecordCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useLocalMutation(({ sync }) => sync.retryMutation(mutation.mutationId));
  const discard = useLocalMutation(({ sync }) => sync.discardMutation(mutation.mutationId));

  const { illustration, name, date } = summarizeRecord(mutation, formatter);
  const typeName = t(`sync.recordType.${mutation.type}`);
  const title = name ?? typeName;
  const details = [
    name && typeName,
    date && formatter.formatDate(date),
    !mutation.data && t('sync.deletion'),
  ].filter(Boolean);

  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <IllustrationTile name={illustration} />
        <View style={layout.grow}>
          <AppText variant="row">{title}</AppText>
          {details.length > 0 && (
            <AppText variant="secondary" color="textSecondary">
              {details.join(' · ')}
            </AppText>
          )}
        </View>
      </View>
      <View style={layout.columns}>
        <Button
          isSmall
          variant="danger"
          label={t('sync.discard')}
          onPress={() => setIsConfirming(true)}
          style={layout.grow}
        />
        <Button
          isSmall
          variant="secondary"
          label={t('sync.resend')}
          onPress={() => retry.mutate()}
          style={layout.grow}
        />
      </View>
      {isConfirming && (
        <Panel title={t('sync.discardTitle')} onClose={() => setIsConfirming(false)}>
          <AppText color="textSecondary">{t('sync.discardMessage', { name: title })}</AppText>
          <View style={layout.tightStack}>
            <Button
              variant="danger"
              label={t('sync.confirmDiscard')}
              onPress={() => {
                setIsConfirming(false);
                discard.mutate();
              }}
            />
            <Button variant="quiet" label={t('sync.keep')} onPress={() => setIsConfirming(false)} />
          </View>
        </Panel>
      )}
    </Card>
  );
}
