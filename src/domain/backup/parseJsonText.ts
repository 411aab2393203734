import * as v from "valibot";

// `trim` also removes a byte order mark.
const jsonTextSchema = v.pipe(v.string(), v.trim(), v.parseJson());

/** Returns null when `json` is malformed or does not match `schema`. */
export function parseJsonText<Output>(schema: v.GenericSchema<unknown, Output>, json: string): Output | null {
  const result = v.safeParse(v.pipe(jsonTextSchema, schema), json, { abortEarly: true });
  return result.success ? result.output : null;
}
