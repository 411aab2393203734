import { screen } from "@testing-library/react-native";

import { createNoteFixture } from "~/test/fixtures/records";
import { createTestServices } from "~/test/support/createTestServices";
import { captureText, getCardNames, getControlNames, pressControl, renderApp, runAndSettle } from "~/test/support/renderApp";

it("acceptance 6: a captured checklist previews three lines and saves them", async () => {
  await renderApp(await createTestServices());

  await captureText("checklist: milk, eggs and bread");
  expect(screen.getAllByRole("button", { name: /^Edit / })).toHaveLength(3);
  await pressControl("Confirm");
  await pressControl(/^milk/);

  expect(getControlNames("checkbox")).toEqual(["milk", "eggs", "bread"]);
});

it("acceptance 7: at 14:00 a reminder at 5 previews today 17:00 and its title", async () => {
  await renderApp(await createTestServices());

  await captureText("remind me at 5 to call the plumber");

  expect(screen.getByRole("button", { name: "Today 17:00" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("call the plumber");
});

it("acceptance 12: 200 shared characters become the first note on the Board", async () => {
  const services = await createTestServices({ notes: [createNoteFixture({ title: "Older note" })] });
  const sharedText = "Shared from the web.".repeat(10);
  await renderApp(services);

  await runAndSettle(() => services.launch.sendRequest({ type: "share", text: sharedText, subject: "" }));
  expect(screen.getByRole("heading", { name: "Does this look right?" })).toBeOnTheScreen();
  await pressControl("Confirm");

  expect(getCardNames()).toEqual([sharedText, "Older note"]);
});
