import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";

import { AppProviders } from "@/AppProviders";
import type { DeviceServices } from "@/services/DeviceServices";
import type { DocumentData } from "@/storage/documents";

import { createTestServices } from "./createTestServices";
import { runPendingTasks, startProcess } from "./startProcess";

/** Longer than every transition, and shorter than the autosave delay. */
const SETTLE_DURATION_MS = 400;

/** Runs `action` outside the app, then lets the app react for `durationMs`. */
export async function runAndSettle(action: () => unknown, durationMs = SETTLE_DURATION_MS) {
  await act(action);
  await advanceTime(durationMs);
}

export async function advanceTime(durationMs: number) {
  await act(() => runPendingTasks(durationMs));
}

/** Starts the app on `services` and renders its real routes. */
export async function renderApp(services: DeviceServices, initialUrl = "/") {
  const { store, processServices, kill } = startProcess(services);
  await runPendingTasks(0);
  const wrapper = ({ children }) => (
    <AppProviders store={store} services={processServices}>
      {children}
    </AppProviders>
  );
  await renderRouter("./app", { initialUrl, wrapper });
  await advanceTime(SETTLE_DURATION_MS);

  async function killProcess() {
    kill();
    await screen.unmount();
  }

  return { store, killProcess };
}

/** Starts the app on a new phone that holds `documentData`. */
export async function launchApp(documentData: Partial<DocumentData> = {}, initialUrl = "/") {
  const services = await createTestServices(documentData);
  return { services, ...(await renderApp(services, initialUrl)) };
}

function findTopModal() {
  return screen.container.queryAll((element) => element.type === "Modal").at(-1);
}

/** Returns queries for the window that receives touches: the top sheet or overlay, or else the current screen. */
export function getTopWindow() {
  return within(findTopModal() ?? screen.container);
}

export async function fireAndSettle(element, eventName: string, ...eventData: unknown[]) {
  await fireEvent(element, eventName, ...eventData);
  await advanceTime(SETTLE_DURATION_MS);
}

export async function pressControl(name: string | RegExp, role = "button") {
  await fireEvent.press(getTopWindow().getByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

export function longPressControl(name: string | RegExp) {
  return fireAndSettle(getTopWindow().getByRole("button", { name }), "longPress");
}

/** Runs an action from TalkBack's menu, which lists only the element's `accessibilityActions`. */
export function runAccessibilityAction(element, actionName: string) {
  expect(element.props.accessibilityActions.map(({ name }) => name)).toContain(actionName);
  return fireAndSettle(element, "accessibilityAction", { nativeEvent: { actionName } });
}

/** Android sends Back to the top modal window, and to `BackHandler` only when there is none. */
export function pressAndroidBack() {
  const modal = findTopModal();
  return modal ? fireAndSettle(modal, "requestClose") : runAndSettle(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

export function enterText(inputLabel: string, text: string) {
  return fireEvent.changeText(screen.getByLabelText(inputLabel), text);
}

/** Goes from the Board to the Parse preview of `text`. */
export async function captureText(text: string) {
  await pressControl("New note");
  await enterText("Note text", text);
  await pressControl("Save");
}

function getAccessibleName(element) {
  return element.props.accessibilityLabel;
}

/** Returns the accessible names of the labelled controls that have `role`, in tree order. */
export function getControlNames(role: string) {
  return screen.queryAllByRole(role).map(getAccessibleName);
}

/** Returns the cards' accessible names in list order, which differs from tree order because FlashList recycles cells. */
export function getCardNames() {
  const getCellIndex = (element) => element.parent.props.index;
  return screen
    .queryAllByRole("button")
    .filter((element) => getCellIndex(element) !== undefined)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(getAccessibleName);
}

/** Returns the first heading of the top window. */
export function getWindowTitle() {
  return getTopWindow().getAllByRole("heading")[0].children.join("");
}
