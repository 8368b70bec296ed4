import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Menu, Section, type IconName } from '@/components/base';
import { HEIGHT_UNITS, UNIT_SYSTEMS, WEIGHT_UNITS } from '@/domain/units';
import { LANGUAGES } from '@/i18n/languages';
import { THEME_PREFERENCES, useSettingsStore } from '@/store/settingsStore';

const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

interface ChoiceRowProps<Value> {
  icon: IconName;
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  getDescription?: (value: Value) => string;
  onSelect: (value: Value) => void;
}

function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactElement {
  const { icon, label, values, selectedValue, getLabel, getDescription, onSelect } = props;
  const [isOpen, setIsOpen] = useState(false);
  const items = values.map((value) => ({
    label: getLabel(value),
    description: getDescription?.(value),
    isSelected: value === selectedValue,
    onPress: () => onSelect(value),
  }));

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={getLabel(selectedValue)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <Menu title={label} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();

  return (
    <Section title={t('settings.sections.display')}>
      <ListGroup>
        <ChoiceRow
          icon="speedometer-outline"
          label={t('settings.units.title')}
          values={UNIT_SYSTEMS}
          selectedValue={settings.units}
          getLabel={(units) => t(`settings.units.${units}`)}
          getDescription={(units) => `${WEIGHT_UNITS[units].symbol}, ${HEIGHT_UNITS[units].symbol}`}
          onSelect={(units) => useSettingsStore.setState({ units })}
        />
        <ChoiceRow
          icon="language-outline"
          label={t('settings.language.title')}
          values={LANGUAGE_PREFERENCES}
          selectedValue={settings.language}
          getLabel={(language) => t(`settings.language.${language}`)}
          onSelect={(language) => useSettingsStore.setState({ language })}
        />
        <ChoiceRow
          icon="contrast-outline"
          label={t('settings.theme.title')}
          values={THEME_PREFERENCES}
          selectedValue={settings.theme}
          getLabel={(theme) => t(`settings.theme.${theme}`)}
          onSelect={(theme) => useSettingsStore.setState({ theme })}
        />
      </ListGroup>
    </Section>
  );
}
