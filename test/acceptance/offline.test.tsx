import { screen } from "@testing-library/react-native";

import { FakeAdSlot } from "~/dev/FakeAdSlot";
import { createTestServices } from "~/test/support/createTestServices";
import { advanceTime, captureText, enterText, getCardNames, pressControl, renderApp } from "~/test/support/renderApp";

it("acceptance 11: offline, notes are created, edited, marked done and recorded, and the ad slot collapses", async () => {
  const services = { ...(await createTestServices()), adSlot: new FakeAdSlot() };
  services.network.state.update({ isOnline: false });
  const { killProcess } = await renderApp(services);

  await captureText("checklist: milk and eggs");
  await pressControl("Confirm");
  await pressControl(/^milk/);
  await enterText("Title", "Groceries");
  await pressControl("milk", "checkbox");
  await pressControl("Back");
  await pressControl("Voice note");
  await advanceTime(3_000);
  await pressControl("Stop");
  await pressControl("Back");
  await killProcess();
  await renderApp(services);

  expect(getCardNames()).toEqual(["Voice note 14:00, has a recording", "Groceries, eggs, 1 of 2 done"]);
  expect(screen.queryByLabelText("Advertisement")).toBeNull();
});
