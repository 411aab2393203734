import type { DateTimeDialogs } from "@/services/DateTimeDialogs";

export class FakeDateTimeDialogs implements DateTimeDialogs {
  /** What the user picks in the next dialog. Null cancels it. */
  nextResult: Date | null = null;

  async pickDate(): Promise<Date | null> {
    return this.nextResult;
  }

  async pickTime(): Promise<Date | null> {
    return this.nextResult;
  }
}
