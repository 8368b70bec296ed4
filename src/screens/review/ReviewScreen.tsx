import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Sheet } from '@/components/base';
import { DiscardPanel } from '@/components/DiscardPanel';
import { DestinationTitle } from '@/components/food/DestinationTitle';
import { FoodPickerModal } from '@/components/search/FoodPickerModal';
import { useDestination } from '@/hooks/useDestination';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { MainScreenProps } from '@/navigation/routes';
import { layout } from '@/theme';
import { FoodChips } from './FoodChips';
import { MealNamePanel } from './MealNamePanel';
import { ReviewFooter } from './ReviewFooter';
import { replaceRowFood, type ReviewRow } from './reviewRow';
import { ReviewSource } from './ReviewSource';
import { RemovedRow, RowCard } from './RowCard';
import { RowPanel } from './RowPanel';
import { useReviewRows } from './useReviewRows';
import { useSaveReview } from './useSaveReview';

type OpenDialog =
  { kind: 'add' | 'mealName' } | { kind: 'edit' | 'replace'; index: number; row: ReviewRow };

export function ReviewScreen({ route }: MainScreenProps<'Review'>): ReactElement {
  const { destination, estimate, photoUri } = route.params;
  const { t } = useTranslation();
  const review = useReviewRows(estimate);
  const { rows, items, sideFoods, updateRow, addFood } = review;
  const guard = useDiscardGuard(review.isEdited);
  const saving = useSaveReview(route.params, guard.allowRemoval);
  const { close } = useDestination(destination);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  function saveAsMeal(mealName: string): void {
    closeDialog();
    saving.run(items, mealName);
  }

  return (
    <Sheet
      title={<DestinationTitle destination={destination} />}
      hasBackButton
      onClose={close}
      footer={
        <ReviewFooter
          items={items}
          incompleteRow={review.incompleteRow}
          isSaving={saving.isRunning}
          onSave={() => saving.run(items)}
          onSaveAsMeal={() => setDialog({ kind: 'mealName' })}
        />
      }
    >
      <ReviewSource text={estimate.inputText} photoUri={photoUri} />
      <View style={layout.tightStack}>
        <View style={[layout.baselineRow, styles.heading]}>
          <AppText role="heading" variant="section">
            {t('estimates.review.title')}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('estimates.review.confidenceHeading')}
          </AppText>
        </View>
        {rows.map((row, index) =>
          row.isRemoved ? (
            <RemovedRow key={index} row={row} onChange={(changed) => updateRow(index, changed)} />
          ) : (
            <RowCard
              key={index}
              row={row}
              isPhotoMatch={estimate.kind === 'photo' && index === 0}
              onChange={(changed) => updateRow(index, changed)}
              onEdit={() => setDialog({ kind: 'edit', index, row })}
              onSearch={() => setDialog({ kind: 'replace', index, row })}
            />
          ),
        )}
      </View>
      {sideFoods.length > 0 && (
        <FoodChips title={t('estimates.review.sides')} foods={sideFoods} onSelect={addFood} />
      )}
      <Button
        label={t('estimates.review.addItem')}
        icon="add"
        variant="text"
        isSmall
        onPress={() => setDialog({ kind: 'add' })}
      />
      {dialog?.kind === 'edit' && (
        <RowPanel
          row={dialog.row}
          onChange={(changed) => updateRow(dialog.index, changed)}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'replace' && (
        <FoodPickerModal
          title={t('estimates.review.replaceTitle')}
          initialText={dialog.row.per100 ? '' : dialog.row.nameLocal}
          onSelect={(food, amount) =>
            updateRow(dialog.index, replaceRowFood(dialog.row, food, amount))
          }
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'add' && (
        <FoodPickerModal
          title={t('estimates.review.addItem')}
          onSelect={addFood}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'mealName' && <MealNamePanel onSubmit={saveAsMeal} onClose={closeDialog} />}
      <DiscardPanel guard={guard} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });
