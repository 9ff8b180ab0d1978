/** Asked before something that cannot be undone. */
export interface Question {
  title: string;
  message?: string;
  /** Names the act, like "Delete". */
  confirmLabel: string;
  /** "Cancel" unless given. */
  cancelLabel?: string;
}
