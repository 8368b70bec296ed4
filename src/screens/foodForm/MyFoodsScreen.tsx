import type { Food } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button, EmptyState, IconButton, Screen, SkeletonRows } from '@/components/base';
import { FoodRow } from '@/components/food/FoodRow';
import { NoResults } from '@/components/search/NoResults';
import { SearchField } from '@/components/search/SearchField';
import { matchesName } from '@/domain/nameMatching';
import { useCustomFoods } from '@/hooks/useFoods';
import { useFormatter } from '@/hooks/useFormatter';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import type { MainScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme';

/** A shorter list fits on the screen. */
const FILTER_MIN_FOOD_COUNT = 8;

export function MyFoodsScreen({ navigation }: MainScreenProps<'MyFoods'>): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatKcal } = useFormatter();
  const foods = useCustomFoods();
  const deleteRecords = useUndoableDelete();
  const [text, setText] = useState('');
  const hasFilter = text !== '' || (foods?.length ?? 0) >= FILTER_MIN_FOOD_COUNT;

  function matchesFilter(food: Food): boolean {
    return text === '' || matchesName([formatName(food), food.brand, food.barcode].join(' '), text);
  }

  function renderFood({ item: food }: { item: Food }): ReactElement {
    const name = formatName(food);
    const energyDensity = t('portion.per100', { kcal: formatKcal(food.kcalPer100) });
    return (
      <FoodRow
        illustration={food.illustration}
        name={name}
        brand={food.brand}
        description={food.barcode ? `${energyDensity} · ${food.barcode}` : energyDensity}
        highlightText={text}
        onPress={() => navigation.navigate('FoodForm', { food })}
        action={
          <IconButton
            icon="trash-outline"
            label={t('foodForm.list.delete', { name })}
            onPress={() => deleteRecords({ ids: [food.id], name })}
          />
        }
      />
    );
  }

  const emptyState = hasFilter ? (
    <NoResults />
  ) : (
    <EmptyState
      illustration="package"
      title={t('foodForm.list.emptyTitle')}
      message={t('foodForm.list.emptyMessage')}
    />
  );

  return (
    <Screen
      title={t('foodForm.list.title')}
      hasOwnScrolling
      footer={
        <Button
          label={t('barcode.createFood')}
          icon="add"
          onPress={() => navigation.navigate('FoodForm', {})}
        />
      }
    >
      {hasFilter && (
        <SearchField
          label={t('foodForm.list.filter')}
          placeholder={t('foodForm.list.filter')}
          value={text}
          onChangeText={setText}
        />
      )}
      <FlatList
        data={foods?.filter(matchesFilter)}
        keyExtractor={(food) => food.id}
        renderItem={renderFood}
        ListEmptyComponent={foods ? emptyState : <SkeletonRows rowCount={4} />}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
});
