import { screen } from "@testing-library/react-native";

import { createNoteFixture } from "~/test/fixtures/records";
import { getLineGroups } from "~/test/support/checklistEditor";
import { launchApp, pressControl } from "~/test/support/renderApp";

it("acceptance 3: a body becomes three open lines, and a line marked done is struck through under Done (1)", async () => {
  await launchApp({ notes: [createNoteFixture({ body: "a\nb\nc" })] });
  await pressControl("a, b, c");

  await pressControl("Checklist", "switch");
  expect(getLineGroups()).toEqual({ open: ["a", "b", "c"], done: [] });
  await pressControl("b", "checkbox");

  expect(screen.getAllByText(/^([abc]|Done .*)$/).map((text) => text.children[0])).toEqual(["a", "c", "Done (1)", "b"]);
  expect(screen.getByText("b")).toHaveStyle({ textDecorationLine: "line-through" });
  expect(screen.getByText("a")).not.toHaveStyle({ textDecorationLine: "line-through" });
});
