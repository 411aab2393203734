import { foldText } from "./foldText";

it.each([
  ["Crème BRÛLÉE", "creme brulee"],
  ["Straße Łódź Smørrebrød", "strasse lodz smorrebrod"],
  ["İstanbul", "istanbul"],
  ["Anna’s", "anna's"],
  ["5℃", "5°c"],
  ["牛乳 😀", "牛乳 😀"],
])("folds %j to %j", (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
