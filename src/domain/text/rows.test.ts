import { getNonBlankRows, splitRows } from "./rows";

it("splits at every kind of line break and keeps blank rows", () => {
  expect(splitRows("a\r\nb\rc\u2028d\u2029\ne")).toEqual(["a", "b", "c", "d", "", "e"]);
});

it("trims rows and drops the blank ones", () => {
  expect(getNonBlankRows(" a \n\t\nb")).toEqual(["a", "b"]);
});
