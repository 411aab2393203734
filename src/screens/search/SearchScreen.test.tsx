import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { colours } from "@/theme";
import { createNoteFixture } from "~/test/fixtures/records";
import { createChecklistDocuments } from "~/test/support/checklistEditor";
import { enterText, getCardNames, launchApp, pressControl } from "~/test/support/renderApp";

beforeEach(async () => {
  const { notes, lines } = createChecklistDocuments(["milk", "eggs", "bread", "Crème fraîche"]);
  await launchApp({ notes: [...notes, createNoteFixture({ id: "note-2", title: "Pancakes", body: "Whisk the eggs" })], lines });
  await pressControl("Search");
});

it("opens with the keyboard and every note", () => {
  expect(Keyboard.isVisible()).toBe(true);
  expect(screen.getByText("2 notes")).toBeOnTheScreen();
});

it.each([
  ["PANC", ["Pancakes, Whisk the eggs"]],
  ["eggs", ["Pancakes, Whisk the eggs", "Groceries, eggs, 0 of 4 done"]],
  ["eggs whisk", ["Pancakes, Whisk the eggs"]],
  ["creme", ["Groceries, Crème fraîche, 0 of 4 done"]],
])("shows the cards and lines that match %j", async (query, expectedNames) => {
  await enterText("Search notes", query);

  expect(getCardNames()).toEqual(expectedNames);
});

it("highlights the matching text as the note spells it", async () => {
  await enterText("Search notes", "creme");

  expect(screen.getByText("Crème")).toHaveStyle({ backgroundColor: colours.noteHighlight });
});

it("shows an empty state until the query is cleared", async () => {
  await enterText("Search notes", "zebra");
  expect(screen.getByRole("heading", { name: "No notes match" })).toBeOnTheScreen();

  await pressControl("Clear search");

  expect(getCardNames()).toHaveLength(2);
});

it("keeps the query and shows the change after a result is edited", async () => {
  await enterText("Search notes", "whisk");

  await pressControl(/^Pancakes/);
  await enterText("Title", "Omelette");
  await pressControl("Back");

  expect(screen.getByRole("searchbox")).toHaveDisplayValue("whisk");
  expect(getCardNames()).toEqual(["Omelette, Whisk the eggs"]);
});
