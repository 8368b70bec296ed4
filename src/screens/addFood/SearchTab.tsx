import { normalizeBarcode, type Amount, type Food } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { EmptyState } from '@/components/base';
import { SearchField } from '@/components/search/SearchField';
import { SearchResultList } from '@/components/search/SearchResultList';
import { createFoodItem } from '@/domain/foodItem';
import { parseKcalInput } from '@/domain/numberInput';
import { useFoodHistory } from '@/hooks/useDiary';
import { useMainNavigation } from '@/navigation/routes';
import { MealSearchResults } from '@/screens/meals/MealSearchResults';
import { BarcodeSearchResult } from '../barcode/BarcodeSearchResult';
import { CreateFoodButton } from './CreateFoodButton';
import type { MethodTabProps } from './methodTabProps';
import { QuickKcalCard } from './QuickKcalCard';

export function SearchTab(props: MethodTabProps): ReactElement {
  const { destination, addedFoodIds, onQuickAdd, onHasTextChange } = props;
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const history = useFoodHistory(destination.kind === 'diary' ? destination.slot : undefined);
  const [text, setText] = useState('');
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const quickKcal = parseKcalInput(text);
  const barcode = normalizeBarcode(text);

  function changeText(nextText: string): void {
    setText(nextText);
    setSelection(undefined);
    if ((nextText === '') !== (text === '')) onHasTextChange(nextText !== '');
  }

  function openPortionPicker(food: Food, amount: Amount): void {
    navigation.navigate('PortionPicker', { destination, food, amount, inputMethod: 'search' });
  }

  function addFood(food: Food, amount: Amount): void {
    onQuickAdd([{ ...createFoodItem(food, amount), inputMethod: 'search' }]);
    // Typing the next food replaces the selected text, while these results stay until then.
    setSelection({ start: 0, end: text.length });
  }

  return (
    <>
      <SearchField
        autoFocus
        value={text}
        selection={selection}
        onChangeText={changeText}
        // While `selection` is set, a phone reverts every move of the cursor.
        onSelectionChange={() => setSelection(undefined)}
      />
      {history && barcode && <BarcodeSearchResult {...props} barcode={barcode} history={history} />}
      {history && !barcode && (
        <SearchResultList
          text={text}
          history={history}
          addedFoodIds={addedFoodIds}
          onSelect={openPortionPicker}
          onQuickAdd={addFood}
          header={
            quickKcal === null ? (
              <MealSearchResults text={text} destination={destination} onQuickAdd={onQuickAdd} />
            ) : (
              <QuickKcalCard destination={destination} kcal={quickKcal} />
            )
          }
          footer={
            quickKcal === null ? (
              <CreateFoodButton destination={destination} text={text} variant="text" />
            ) : null
          }
          emptyState={
            quickKcal === null ? (
              <EmptyState
                illustration="magnifier"
                title={t('addFood.noResults.title')}
                message={t('addFood.noResults.message')}
              >
                <CreateFoodButton destination={destination} text={text} variant="primary" />
              </EmptyState>
            ) : null
          }
        />
      )}
    </>
  );
}
