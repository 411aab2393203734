import { assertJsonSizes, validateEntries } from "./archiveEntries";

function createEntries(entryCount, overrides = {}) {
  return Array(entryCount).fill({ path: "a.json", byteCount: 1, isEncrypted: false, ...overrides });
}

it.each(["../notes.json", "a/../../notes.json", "a/..", "/data/notes.json", "C:/notes.json", "a\0.json"])(
  "refuses the path %j",
  (path) => {
    expect(() => validateEntries(createEntries(1, { path }))).toThrow("unsafePath");
  },
);

it.each(["Wait...json", "a/..b.json", "Q: why.json"])("accepts the path %j", (path) => {
  expect(validateEntries(createEntries(1, { path }))).toHaveLength(1);
});

it("refuses more than 100,000 entries", () => {
  expect(() => validateEntries(createEntries(100_001))).toThrow("tooManyEntries");
});

it("refuses an encrypted entry", () => {
  expect(() => validateEntries(createEntries(1, { isEncrypted: true }))).toThrow("encrypted");
});

it("refuses more than 200 MB of JSON in total", () => {
  expect(() => assertJsonSizes(createEntries(21, { byteCount: 10_000_000 }))).toThrow("tooMuchText");
});
