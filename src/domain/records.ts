import type {
  ActivityLevel,
  Food,
  Goal,
  InputMethod,
  Nutrition,
  Per100,
  Portion,
  Sex,
  Slot,
} from '@tanjir/food-core';
import type { LocalDate } from './localDate';

/** An amount of a food with its own copy of the values, so later edits to the food leave it as is. */
export interface FoodItem extends Nutrition {
  foodId: string | null;
  name: string;
  nameLocal: string;
  illustration: string;
  /** Null, like `per100`, for an item that has only totals. */
  grams: number | null;
  portion: Portion | null;
  per100: Per100 | null;
}

export interface DiaryLocation {
  date: LocalDate;
  slot: Slot;
}

export interface LoggedItem extends FoodItem {
  inputMethod: InputMethod;
  estimateId?: string | null;
}

export interface NewEntries extends DiaryLocation {
  items: readonly LoggedItem[];
}

export interface LogEntryData extends FoodItem, DiaryLocation {
  inputMethod: InputMethod;
  estimateId: string | null;
  createdAt: string;
}

export interface Profile {
  sex: Sex;
  birthYear: number;
  heightCm: number;
  goal: Goal;
  activity: ActivityLevel;
}

/** What a target is calculated from. */
export interface Body {
  profile: Profile;
  weightKg: number;
}

export interface Target extends Nutrition {
  validFrom: LocalDate;
}

export interface WeightData {
  date: LocalDate;
  kg: number;
}

export interface SavedMealData {
  name: string;
  servings: number;
  cookedGrams: number | null;
  items: FoodItem[];
  createdAt: string;
}

export type CustomFoodData = Omit<Food, 'id' | 'source' | 'remoteId' | 'updatedAt'>;

/** The data of every record type that is stored on the phone and synchronized. */
export interface RecordData {
  profile: Profile;
  target: Target;
  logEntry: LogEntryData;
  savedMeal: SavedMealData;
  weight: WeightData;
  food: CustomFoodData;
  favorite: { foodId: string };
  bestStreak: { dayCount: number };
}

export type RecordType = keyof RecordData;

/** One version of a record, as synchronization exchanges it. Null `data` is a deletion. */
export type RecordVersion = {
  [Type in RecordType]: {
    type: Type;
    id: string;
    updatedAt: string;
    data: RecordData[Type] | null;
  };
}[RecordType];

export type StoredRecord<Type extends RecordType> = RecordData[Type] & {
  id: string;
  updatedAt: string;
};

export type LogEntry = StoredRecord<'logEntry'>;
export type SavedMeal = StoredRecord<'savedMeal'>;
export type WeightEntry = StoredRecord<'weight'>;

export interface DayTotals extends Nutrition {
  date: LocalDate;
}
