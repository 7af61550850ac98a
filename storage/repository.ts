import type {
  Day,
  DrinkEntry,
  DrinkType,
  FeedbackEvent,
  Goal,
  MedicineTick,
  Profile,
} from '@/types/model';

export interface Rows {
  profile: Profile;
  goal: Goal;
  drinkTypes: DrinkType;
  entries: DrinkEntry;
  medicineTicks: MedicineTick;
  feedbackEvents: FeedbackEvent;
}

export type Table = keyof Rows;

/** The key of the profile and of the goal. */
export const SINGLE_ROW = 'only';

export function keyOf(row: Rows[Table]): string {
  if ('id' in row) return row.id;
  return 'medicineId' in row ? row.medicineId : SINGLE_ROW;
}

/** Lists come in the order in which their rows were first put. */
export interface Repository {
  get<T extends Table>(table: T, key: string): Promise<Rows[T] | null>;
  /** Entries are left out because they grow without limit: read them by range. */
  list<T extends Exclude<Table, 'entries'>>(table: T): Promise<Rows[T][]>;
  put<T extends Table>(table: T, row: Rows[T]): Promise<void>;
  delete(table: Table, key: string): Promise<void>;
  /** The entries dated from `first` up to, but not including, `end`. */
  entriesBetween(first: Day, end: Day): Promise<DrinkEntry[]>;
  /** The latest entry of each drink type that has not been deleted. */
  lastServings(): Promise<DrinkEntry[]>;
  /** Keeps every write of `work` or none. It takes in any query made meanwhile, so make none. */
  transaction(work: () => Promise<void>): Promise<void>;
  /** Empties every table and leaves none of their text in the files. */
  erase(): Promise<void>;
}

export type OpenProblem = 'newerVersion' | 'openElsewhere' | 'unreadable';

export class OpenError extends Error {
  constructor(readonly problem: OpenProblem) {
    super(problem);
  }
}

export interface Storage {
  open(): Promise<Repository>;
  /** Removes a database that will not open. */
  destroy(): Promise<void>;
}
