/** The system's pickers. Each resolves to null when the user cancels. */
export interface DateTimeDialogs {
  /** Resolves to the chosen local date at the local time of `initialValue`. */
  pickDate(initialValue: Date, minimumDate: Date): Promise<Date | null>;
  /** Resolves to the chosen local time on the local date of `initialValue`. */
  pickTime(initialValue: Date): Promise<Date | null>;
}
