import { screen } from "@testing-library/react-native";

import { FakeAdSlot } from "~/dev/FakeAdSlot";
import { createNoteFixture } from "~/test/fixtures/records";
import { createTestServices } from "~/test/support/createTestServices";
import { advanceTime, getCardNames, pressControl, renderApp, runAndSettle } from "~/test/support/renderApp";

/** Renders the Board with an ad request that has no response until the test emits one. */
async function renderBoard(adSlot = new FakeAdSlot()) {
  adSlot.state.update({ response: null });
  const services = { ...(await createTestServices({ notes: [createNoteFixture({ title: "Plumber" })] })), adSlot };
  await renderApp(services);
  return services;
}

function queryAdSlot() {
  return screen.queryByLabelText("Advertisement");
}

it("reserves the banner's height and shows the notes while the ad SDK initialises", async () => {
  const adSlot = new FakeAdSlot();
  adSlot.load = () => new Promise(() => {});

  await renderBoard(adSlot);

  expect(queryAdSlot().children[0]).toHaveStyle({ height: 50 });
  expect(screen.queryByText("Ad 320 × 50")).toBeNull();
  expect(getCardNames()).toEqual(["Plumber"]);
});

it("keeps a loaded ad at the reserved height past the timeout", async () => {
  const { adSlot } = await renderBoard();

  await runAndSettle(() => adSlot.emitEvent("loaded"), 20_000);

  expect(queryAdSlot()).toHaveTextContent("Ad 320 × 50");
  expect(queryAdSlot().children[0]).toHaveStyle({ height: 50 });
});

it.each([[["failed"]], [["loaded", "failed"]]])("collapses after the events %j", async (events) => {
  const { adSlot } = await renderBoard();

  for (const event of events) await runAndSettle(() => adSlot.emitEvent(event));

  expect(queryAdSlot()).toBeNull();
});

it("collapses when the request has no response within 10 s", async () => {
  await renderBoard();

  await advanceTime(9_000);
  expect(queryAdSlot()).toBeOnTheScreen();
  await advanceTime(1_000);

  expect(queryAdSlot()).toBeNull();
});

it.each([
  ["consent does not allow ads", async () => false],
  ["the ad SDK fails to initialise", () => Promise.reject(new Error("Initialisation failed"))],
])("collapses when %s", async (_description, load) => {
  await renderBoard(Object.assign(new FakeAdSlot(), { load }));

  expect(queryAdSlot()).toBeNull();
});

it("collapses offline and requests another ad when the connection returns", async () => {
  const { adSlot, network } = await renderBoard();
  await runAndSettle(() => adSlot.emitEvent("loaded"));

  await runAndSettle(() => network.state.update({ isOnline: false }));
  expect(queryAdSlot()).toBeNull();
  await runAndSettle(() => network.state.update({ isOnline: true }));

  expect(queryAdSlot()).toHaveTextContent("Ad 320 × 50");
});

it.each(["Plumber", "New note", "Search", "Settings"])("shows no ad on the screen that %j opens", async (controlName) => {
  const { adSlot } = await renderBoard();
  await runAndSettle(() => adSlot.emitEvent("loaded"));

  await pressControl(controlName);

  expect(queryAdSlot()).toBeNull();
});
