import { useState, type ComponentType, type ReactElement } from 'react';
import { Sheet } from '@/components/base';
import { DestinationTitle } from '@/components/food/DestinationTitle';
import type { LoggedItem } from '@/domain/records';
import { useDestination } from '@/hooks/useDestination';
import { useDoubleTapFilter } from '@/hooks/useDoubleTapFilter';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { Addition } from '@/hooks/useLogItems';
import { ADD_FOOD_METHODS, type AddFoodMethod, type MainScreenProps } from '@/navigation/routes';
import { BarcodeTab } from '@/screens/barcode/BarcodeTab';
import { LabelTab } from '@/screens/estimates/LabelTab';
import { PhotoTab } from '@/screens/estimates/PhotoTab';
import { TextTab } from '@/screens/estimates/TextTab';
import { MyMealsTab } from '@/screens/meals/MyMealsTab';
import { AdditionFooter } from './AdditionFooter';
import type { MethodTabProps } from './methodTabProps';
import { MethodTabs } from './MethodTabs';
import { SearchTab } from './SearchTab';

const METHOD_TABS: Record<AddFoodMethod, ComponentType<MethodTabProps>> = {
  search: SearchTab,
  barcode: BarcodeTab,
  photo: PhotoTab,
  label: LabelTab,
  text: TextTab,
  meal: MyMealsTab,
};

const INGREDIENT_METHODS: AddFoodMethod[] = ['search', 'barcode', 'label'];

export function AddFoodScreen({ route, navigation }: MainScreenProps<'AddFood'>): ReactElement {
  const { destination, method, barcode } = route.params;
  const { addItems, close } = useDestination(destination);
  const isCompact = useIsCompact();
  const isDoubleTap = useDoubleTapFilter();
  const [additions, setAdditions] = useState<Addition[]>([]);
  const [hasText, setHasText] = useState(false);
  const lastAddition = additions.at(-1);
  const addedItems = additions.flatMap(({ items }) => items);
  const MethodTab = METHOD_TABS[method];

  async function addWithoutClosing(items: LoggedItem[]): Promise<void> {
    if (isDoubleTap(JSON.stringify(items))) return;
    const addition = await addItems(items);
    if (addition) setAdditions((previous) => [...previous, addition]);
  }

  function undoLastAddition(): void {
    lastAddition?.undo();
    setAdditions(additions.slice(0, -1));
  }

  function selectMethod(nextMethod: AddFoodMethod, missedBarcode?: string): void {
    setHasText(false);
    navigation.setParams({ method: nextMethod, barcode: missedBarcode });
  }

  return (
    <Sheet
      title={<DestinationTitle destination={destination} />}
      hasOwnScrolling
      footer={
        lastAddition && (
          <AdditionFooter
            addition={lastAddition}
            addedItems={addedItems}
            onUndo={undoLastAddition}
            onDone={close}
          />
        )
      }
    >
      {!(isCompact && (hasText || lastAddition)) && (
        <MethodTabs
          methods={destination.kind === 'meal' ? INGREDIENT_METHODS : ADD_FOOD_METHODS}
          selectedMethod={method}
          onSelect={selectMethod}
        />
      )}
      <MethodTab
        destination={destination}
        barcode={barcode}
        addedFoodIds={new Set(addedItems.map((item) => item.foodId))}
        onQuickAdd={(items) => void addWithoutClosing(items)}
        onSelectMethod={selectMethod}
        onHasTextChange={setHasText}
      />
    </Sheet>
  );
}
