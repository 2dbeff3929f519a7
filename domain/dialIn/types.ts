export const SHOT_TASTES = ['sour', 'balanced', 'bitter'] as const;
export type ShotTaste = (typeof SHOT_TASTES)[number];

export type DialInAction =
  | 'increaseYield'
  | 'decreaseYield'
  | 'grindFiner'
  | 'grindCoarser'
  | 'noChange';

export interface Shot {
  doseG: number;
  yieldG: number;
  timeS: number;
  taste: ShotTaste;
}

/** `dialIns/{id}` */
export interface DialInAttempt extends Shot {
  id: string;
  userId: string;
  beanId: string | null;
  /** As typed; may be empty. */
  grindSetting: string;
  suggestion: DialInAction;
  /** The journal entry that this shot was saved as. */
  brewEntryId: string | null;
  createdAt: number;
}

export interface NumberedAttempt extends DialInAttempt {
  /** The 1-based position among the user's attempts with that bean. Derived on read, never written. */
  shotNumber: number;
}
