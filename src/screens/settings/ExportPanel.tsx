import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice, Panel, SegmentedControl } from '@/components/base';
import { createDiaryCsv, type CsvDialectName } from '@/domain/diaryCsv';
import { useAccount } from '@/hooks/useAccount';
import { useFormatter, useLanguage } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalData';
import { useRuntime } from '@/hooks/useRuntime';
import { LANGUAGES } from '@/i18n/languages';
import { useDayStore } from '@/store/dayStore';

export function ExportPanel({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { csvSharing } = useRuntime();
  const { repositories } = useAccount();
  const today = useDayStore((state) => state.today);
  const [dialectName, setDialectName] = useState<CsvDialectName>(useLanguage());
  const isEmpty = useLocalQuery(
    ['isDiaryEmpty'],
    async ({ diary }) => (await diary.getRecentEntries(1)).length === 0,
  );

  const diaryExport = useMutation({
    async mutationFn() {
      const entries = await repositories.diary.getRecentEntries(Number.MAX_SAFE_INTEGER);
      const content = createDiaryCsv(entries, dialectName, {
        getColumnTitle: (column) => t(`settings.export.columns.${column}`),
        getSlotName: (slot) => t(`common.slots.${slot}`),
        getFoodName: formatName,
      });
      await csvSharing.shareFile(`${t('settings.export.fileName')}-${today}.csv`, content);
    },
    // iOS presents the share sheet from this panel, so it stays open until the sheet closes.
    onSuccess: onClose,
  });

  return (
    <Panel title={t('settings.export.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('settings.export.message')}</AppText>
      <SegmentedControl
        label={t('settings.export.formatLabel')}
        values={LANGUAGES}
        selectedValue={dialectName}
        getLabel={(name) => t(`settings.export.format.${name}`)}
        onSelect={setDialectName}
      />
      {isEmpty && <Notice message={t('settings.export.empty')} />}
      {diaryExport.isError && <Notice tone="error" message={t('settings.export.failed')} />}
      <Button
        icon="share-outline"
        label={t('settings.export.action')}
        isDisabled={isEmpty}
        isLoading={diaryExport.isPending}
        onPress={() => diaryExport.mutate()}
      />
    </Panel>
  );
}
