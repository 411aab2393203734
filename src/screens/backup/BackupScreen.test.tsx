import { screen } from "@testing-library/react-native";

import { createNoteFixture } from "~/test/fixtures/records";
import { createTestServices } from "~/test/support/createTestServices";
import { pressControl, renderApp } from "~/test/support/renderApp";

afterEach(() => jest.restoreAllMocks());

it("saves a backup from Settings and names the file", async () => {
  await renderApp(await createTestServices({ notes: [createNoteFixture()] }), "/settings");

  await pressControl("Back up to a file");
  await pressControl("Choose where to save");

  expect(screen.getByText("In stickler-2027-01-13-1400.zip")).toBeOnTheScreen();
  expect(screen.getByText("1 note")).toBeOnTheScreen();
});

it("names a full disk as the cause of a failure, and succeeds on retry", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const services = await createTestServices({ notes: [createNoteFixture()] });
  await renderApp(services, "/settings/backup");
  services.files.state.update({ isDiskFull: true });

  await pressControl("Choose where to save");
  expect(screen.getByText(/isn’t enough space/)).toBeOnTheScreen();
  services.files.state.update({ isDiskFull: false });
  await pressControl("Try again");

  expect(screen.getByText("Backup saved")).toBeOnTheScreen();
});
