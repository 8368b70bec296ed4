import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '@/components/base';
import type { AddFoodMethod } from '@/navigation/routes';
import { createThemedStyles, layout, RADII, SPACING, TOUCH_TARGET } from '@/theme';

const METHOD_ICONS: Record<AddFoodMethod, IconName> = {
  search: 'search',
  barcode: 'barcode-outline',
  photo: 'camera-outline',
  label: 'document-text-outline',
  text: 'chatbubble-ellipses-outline',
  meal: 'bookmark-outline',
};

interface MethodTabsProps {
  methods: readonly AddFoodMethod[];
  selectedMethod: AddFoodMethod;
  onSelect: (method: AddFoodMethod) => void;
}

export function MethodTabs({ methods, selectedMethod, onSelect }: MethodTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {methods.map((method) => {
        const isSelected = method === selectedMethod;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Touchable
            key={method}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(method)}
            style={[layout.center, styles.tab, isSelected && styles.selected]}
          >
            <Icon name={METHOD_ICONS[method]} size={21} color={color} />
            <AppText variant="tab" color={color}>
              {t(`addFood.methods.${method}`)}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.sm },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: 52,
    gap: 2,
    paddingHorizontal: 6,
    borderRadius: RADII.tile,
  },
  selected: { backgroundColor: colors.accent },
}));
