import { screen } from "@testing-library/react-native";

import { createNoteFixture } from "~/test/fixtures/records";
import {
  captureText,
  enterText,
  getCardNames,
  getWindowTitle,
  launchApp,
  longPressControl,
  pressControl,
  runAndSettle,
} from "~/test/support/renderApp";

const NOTES = [createNoteFixture({ title: "Plumber" }), createNoteFixture({ id: "note-2", title: "Café order" })];

async function addWidget(notes = NOTES) {
  const { launch, widgets } = (await launchApp({ notes })).services;
  const widgetId = widgets.addWidget();
  const configureWidget = () => runAndSettle(() => launch.sendRequest({ type: "configureWidget", widgetId }));
  await configureWidget();
  return { launch, configureWidget, getWidgetView: () => widgets.getView(widgetId) };
}

it("lists the notes newest first", async () => {
  await addWidget();

  expect(getWindowTitle()).toBe("Choose a note for the widget");
  expect(getCardNames()).toEqual(["Café order", "Plumber"]);
});

it("binds the chosen note and returns to the launcher", async () => {
  const { launch, getWidgetView } = await addWidget();

  await pressControl("Plumber");

  expect(getWidgetView().title).toBe("Plumber");
  expect(launch.state.get().returnCount).toBe(1);
  expect(getWindowTitle()).toBe("Notes");
});

it("filters the list by the search text", async () => {
  await addWidget();

  await enterText("Search notes", "cafe");

  expect(getCardNames()).toEqual(["Café order"]);
});

it("leaves the widget unbound on Close", async () => {
  const { getWidgetView } = await addWidget();

  await pressControl("Close");

  expect(getWidgetView()).toBeNull();
  expect(getWindowTitle()).toBe("Notes");
});

it("binds another note to a widget whose note was deleted", async () => {
  const { configureWidget, getWidgetView } = await addWidget();
  await pressControl("Plumber");
  await longPressControl("Plumber");
  await pressControl("Delete");

  await configureWidget();
  expect(getCardNames()).toEqual(["Café order"]);
  await pressControl("Café order");

  expect(getWidgetView().title).toBe("Café order");
});

it("lets a user without notes write one and then choose it", async () => {
  const { getWidgetView } = await addWidget([]);
  expect(screen.getByText("Write one, then choose it for your widget.")).toBeOnTheScreen();

  await captureText("buy stamps");
  await pressControl("Confirm");
  await pressControl("buy stamps");

  expect(getWidgetView().body).toBe("buy stamps");
});
