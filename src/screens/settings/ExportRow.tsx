import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/base';
import { ExportPanel } from './ExportPanel';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="download-outline"
        tint="success"
        label={t('settings.export.title')}
        description={t('settings.export.description')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportPanel onClose={() => setIsOpen(false)} />}
    </>
  );
}
