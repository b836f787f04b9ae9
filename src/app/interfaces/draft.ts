import type { Signal } from '@angular/core';

/** What was entered in a form and not saved yet. */
export interface Draft {
  /** Whether the form opened with what was entered before. */
  readonly isRestored: Signal<boolean>;
  /** Puts the form back as it began. */
  startOver(): void;
  /** Forgets the draft, once the form has been saved. */
  clear(): Promise<void>;
}
