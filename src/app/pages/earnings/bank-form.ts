export type SaveDetails = (details: Record<string, unknown>) => Promise<void>;

/** The fields in which one payment provider takes a bank account. */
export interface BankForm {
  isReady(): boolean;
  hasInput(): boolean;
  /** Saves the details if they are valid, and gives any failure that it does not show itself. */
  submit(save: SaveDetails): Promise<string | undefined>;
}
