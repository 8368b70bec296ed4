import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoodHistory } from '@/hooks/useDiary';
import { Dialog, EmptyState, Sheet } from '../base';
import type { FoodAmountHandler } from '../food/FoodAmountRow';
import { SearchField } from './SearchField';
import { SearchResultList } from './SearchResultList';

interface FoodPickerModalProps {
  title: string;
  initialText?: string;
  onSelect: FoodAmountHandler;
  onClose: () => void;
}

/** Search that hands one food back to the calling screen; open while it is mounted. */
export function FoodPickerModal(props: FoodPickerModalProps): ReactElement {
  const { title, initialText = '', onSelect, onClose } = props;
  const { t } = useTranslation();
  const history = useFoodHistory();
  const [text, setText] = useState(initialText);

  return (
    <Dialog onClose={onClose}>
      <Sheet title={title} onClose={onClose} hasOwnScrolling>
        <SearchField autoFocus selectTextOnFocus value={text} onChangeText={setText} />
        {history && (
          <SearchResultList
            text={text}
            history={history}
            onSelect={(food, amount) => {
              onClose();
              onSelect(food, amount);
            }}
            emptyState={
              <EmptyState
                illustration="magnifier"
                title={t('addFood.noResults.title')}
                message={t('addFood.noResults.tryAnother')}
              />
            }
          />
        )}
      </Sheet>
    </Dialog>
  );
}
