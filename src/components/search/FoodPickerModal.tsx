import { useState, type ReactElement } from 'react';
import { useFoodHistory } from '@/hooks/useDiary';
import { Dialog, Sheet } from '../base';
import type { FoodAmountHandler } from '../food/FoodAmountRow';
import { NoResults } from './NoResults';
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
            emptyState={<NoResults />}
          />
        )}
      </Sheet>
    </Dialog>
  );
}
