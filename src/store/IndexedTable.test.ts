import { IndexedTable } from "./IndexedTable";

const TABLE = IndexedTable.createEmpty().setAll(new Map(Object.entries({ a: 1, b: 2, c: 3 })));

it("replaces a value at its index", () => {
  expect(TABLE.set("b", 20).values).toEqual([1, 20, 3]);
});

it("appends the value of a new id", () => {
  expect(TABLE.set("d", 4).values).toEqual([1, 2, 3, 4]);
});

it("leaves the original table unchanged", () => {
  TABLE.set("a", 10).set("d", 4).deleteAll(["b"]);

  expect(["a", "b", "d"].map((id) => TABLE.get(id))).toEqual([1, 2, undefined]);
});

it("finds the remaining values after a deletion", () => {
  const table = TABLE.deleteAll(["a"]);

  expect(["a", "b", "c"].map((id) => table.get(id))).toEqual([undefined, 2, 3]);
});

it("returns the same table when no id is deleted", () => {
  expect(TABLE.deleteAll(["unknown"])).toBe(TABLE);
});

it("has no value for the name of an inherited object property", () => {
  expect(TABLE.get("constructor")).toBeUndefined();
});
