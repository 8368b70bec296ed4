import type { LoggedItem } from '@/domain/records';
import type { AddFoodMethod, Destination } from '@/navigation/routes';

/** What Add Food passes to the tab of each input method. A tab scrolls and pads its own content. */
export interface MethodTabProps {
  destination: Destination;
  /** The code of a missed scan, when the user went on to the Label tab from it. */
  barcode?: string;
  addedFoodIds: ReadonlySet<string | null>;
  /** Adds the items and keeps the sheet open, with undo in its footer. */
  onQuickAdd: (items: LoggedItem[]) => void;
  onSelectMethod: (method: AddFoodMethod, barcode?: string) => void;
  /** Lets the sheet hide the method tabs while the keyboard is open over typed text. */
  onHasTextChange: (hasText: boolean) => void;
}
