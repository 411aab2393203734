import { screen } from "@testing-library/react-native";

import { FakeAdSlot } from "~/dev/FakeAdSlot";
import { createTestServices } from "~/test/support/createTestServices";
import {
  advanceTime,
  captureText,
  getCardNames,
  getTopWindow,
  launchApp,
  pressControl,
  renderApp,
} from "~/test/support/renderApp";

it("acceptance 1: a fresh install shows the empty state, and no ad overlay covers it", async () => {
  const services = await createTestServices();

  await renderApp({ ...services, adSlot: new FakeAdSlot() });
  await advanceTime(1_000);

  expect(getTopWindow().getByRole("heading", { name: "No notes yet" })).toBeVisible();
  expect(screen.getByText(/^Tap \+ to write one/)).toBeVisible();
  expect(screen.getByLabelText("Advertisement")).toHaveTextContent("Ad 320 × 50");
  expect(screen.getByLabelText("Advertisement")).not.toHaveStyle({ position: "absolute" });
});

it("acceptance 2: the newest of three notes is first on the Board", async () => {
  await launchApp();

  for (const text of ["first", "second", "third"]) {
    await captureText(text);
    await pressControl("Confirm");
  }

  expect(getCardNames()).toEqual(["third", "second", "first"]);
});
