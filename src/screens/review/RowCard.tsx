import { BOUNDS, type Amount, type Food } from '@tanjir/food-core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, Chip, IconButton } from '@/components/base';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { playHaptic } from '@/services/device/haptics';
import { createThemedStyles, layout, RADII, SPACING } from '@/theme';
import { FoodChips } from './FoodChips';
import { GramsField } from './GramsField';
import { getRowAmount, replaceRowFood, type ReviewRow } from './reviewRow';
import { RowSummary } from './RowSummary';
import { SizeSelector } from './SizeSelector';

const MAX_ALTERNATIVE_COUNT = 4;

interface RowCardProps {
  row: ReviewRow;
  /** Shows the portion sizes and the alternatives from the start. */
  isPhotoMatch: boolean;
  onChange: (row: ReviewRow) => void;
  onEdit: () => void;
  onSearch: () => void;
}

function AmountCaption({
  row,
  isPhotoMatch,
}: Pick<RowCardProps, 'row' | 'isPhotoMatch'>): ReactElement {
  const { t } = useTranslation();
  const { formatPortionCount, formatNumber } = useFormatter();
  const amount = getRowAmount(row);
  const isAssumed = !row.isAmountSpecified && !isPhotoMatch;
  const bounds = { min: formatNumber(BOUNDS.grams.min), max: formatNumber(BOUNDS.grams.max) };

  function getCaption(): string {
    if (!amount) return t('common.errors.range', bounds);
    if (isAssumed) return t('estimates.review.amountMissing');
    return amount.portion ? formatPortionCount(amount.portion, amount.grams) : '';
  }

  return (
    <AppText
      role={amount ? undefined : 'alert'}
      variant="caption"
      color={!amount ? 'danger' : isAssumed ? 'warning' : 'textSecondary'}
      style={layout.grow}
    >
      {getCaption()}
    </AppText>
  );
}

export function RemovedRow({
  row,
  onChange,
}: Pick<RowCardProps, 'row' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatName } = useFormatter();
  const message = t('estimates.review.removed', { name: formatName(row) });
  useAnnouncement(message);
  return (
    <View role="status" style={[layout.tightRow, styles.removed]}>
      <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={layout.grow}>
        {message}
      </AppText>
      <Button
        label={t('common.undo')}
        variant="text"
        isSmall
        onPress={() => onChange({ ...row, isRemoved: false })}
      />
    </View>
  );
}

export function RowCard(props: RowCardProps): ReactElement {
  const { row, isPhotoMatch, onChange, onEdit, onSearch } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useFormatter().formatName(row);
  const [isExpanded, setIsExpanded] = useState(isPhotoMatch);
  const isUnknown = row.per100 === null;
  const alternatives = row.candidates
    .filter(({ id }) => id !== row.food?.id)
    .slice(0, MAX_ALTERNATIVE_COUNT);
  const canToggle = !isPhotoMatch && alternatives.length > 0;

  function selectAlternative(food: Food): void {
    playHaptic('selection');
    setIsExpanded(isPhotoMatch);
    onChange(replaceRowFood(row, food));
  }

  function selectSize(amount: Amount): void {
    onChange({ ...row, ...amount, isAmountSpecified: false });
  }

  function removeRow(): void {
    playHaptic('impact');
    onChange({ ...row, isRemoved: true });
  }

  return (
    <Card role="group" aria-label={name} style={[styles.card, isUnknown && styles.unknown]}>
      <RowSummary row={row} onPress={onEdit} />
      <View style={styles.controls}>
        <View style={[layout.grow, styles.amount]}>
          <GramsField
            label={t('estimates.review.grams', { name })}
            grams={row.grams}
            isInvalid={!getRowAmount(row)}
            onChange={(grams) =>
              onChange({ ...row, grams, portion: null, isAmountSpecified: true })
            }
          />
          <AmountCaption row={row} isPhotoMatch={isPhotoMatch} />
        </View>
        {!isUnknown && (
          <IconButton
            icon="create-outline"
            label={t('estimates.review.edit', { name })}
            onPress={onEdit}
          />
        )}
        {!isUnknown && (
          <IconButton
            icon="swap-horizontal"
            variant={canToggle && isExpanded ? 'tinted' : 'plain'}
            label={t('estimates.review.replace', { name })}
            onPress={canToggle ? () => setIsExpanded(!isExpanded) : onSearch}
          />
        )}
        <IconButton
          icon="trash-outline"
          label={t('estimates.review.remove', { name })}
          onPress={removeRow}
        />
      </View>
      {(isExpanded || isUnknown) && (
        <View style={[layout.stack, styles.choices]}>
          {isPhotoMatch && row.food && (
            <SizeSelector food={row.food} grams={row.grams} onSelect={selectSize} />
          )}
          <FoodChips
            title={t(isUnknown ? 'estimates.review.resolve' : 'estimates.review.alternatives')}
            foods={alternatives}
            // Leaves room for the sides, which are the likelier next step after a sure match.
            isSingleLine={isPhotoMatch && row.confidence === 'high'}
            onSelect={selectAlternative}
          >
            <Chip icon="search" label={t('estimates.review.search')} onPress={onSearch} />
            {isUnknown && (
              <Chip
                icon="create-outline"
                label={t('estimates.review.enterValues')}
                onPress={onEdit}
              />
            )}
          </FoodChips>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.xs },
  unknown: { borderColor: colors.warning },
  controls: { flexDirection: 'row', alignItems: 'center' },
  amount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  choices: { paddingTop: SPACING.xs, paddingRight: SPACING.sm },
  removed: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADII.control,
  },
}));
