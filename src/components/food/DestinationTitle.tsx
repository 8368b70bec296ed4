import { CommonActions } from '@react-navigation/native';
import { SLOTS, type Slot } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { useMainNavigation, type Destination } from '@/navigation/routes';
import { useDayStore } from '@/store/dayStore';
import { layout, TOUCH_TARGET } from '@/theme';
import { AppText, Badge, Icon, IllustrationTile, Menu, Touchable } from '../base';

const SLOT_ILLUSTRATIONS: Record<Slot, string> = {
  breakfast: 'sunrise',
  lunch: 'sun',
  dinner: 'moon',
  snack: 'apple',
};

interface DestinationTitleProps {
  destination: Destination;
}

/** A sheet's title that names where the food goes, and switches the slot in the route's parameters. */
export function DestinationTitle({ destination }: DestinationTitleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { formatRelativeDate } = useFormatter();
  const today = useDayStore((state) => state.today);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  /** Also updates the sheets below this one, so that going back keeps the chosen slot. */
  function changeDestination(nextDestination: Destination): void {
    const action = CommonActions.setParams({ destination: nextDestination });
    for (const { key, params } of navigation.getState().routes) {
      if (params && 'destination' in params) navigation.dispatch({ ...action, source: key });
    }
  }

  if (destination.kind === 'meal') {
    return (
      <AppText role="heading" variant="heading">
        {t('common.addIngredient')}
      </AppText>
    );
  }

  const slotName = t(`common.slots.${destination.slot}`);
  return (
    <>
      <Touchable
        aria-label={t('common.changeSlot', { slot: slotName })}
        onPress={() => setIsMenuOpen(true)}
        style={[layout.tightRow, styles.title]}
      >
        <AppText variant="heading">{slotName}</AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
        {destination.date !== today && (
          <Badge label={formatRelativeDate(destination.date, today)} />
        )}
      </Touchable>
      {isMenuOpen && (
        <Menu
          title={t('common.chooseSlot')}
          onClose={() => setIsMenuOpen(false)}
          items={SLOTS.map((slot) => ({
            label: t(`common.slots.${slot}`),
            leading: <IllustrationTile name={SLOT_ILLUSTRATIONS[slot]} size={38} />,
            isSelected: slot === destination.slot,
            onPress: () => changeDestination({ ...destination, slot }),
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ title: { minHeight: TOUCH_TARGET, alignSelf: 'flex-start' } });
