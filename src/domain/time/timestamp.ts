import * as v from "valibot";

/** An ISO 8601 instant in the form of `Date.prototype.toISOString`, so that string order is time order. */
export type Timestamp = string;

export const timestampSchema = v.custom<Timestamp>(
  (value) => typeof value === "string" && !Number.isNaN(Date.parse(value)),
  "Expected an ISO 8601 timestamp",
);

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

export function compareTimestamps(first: Timestamp, second: Timestamp): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
