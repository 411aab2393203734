import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import { androidDateTimeDialogs } from "./androidDateTimeDialogs";

jest.mock("@react-native-community/datetimepicker", () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

const INITIAL_VALUE = new Date("2027-01-15T14:00");
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

it("opens the date dialog with the minimum date", () => {
  androidDateTimeDialogs.pickDate(INITIAL_VALUE, new Date("2027-01-10T09:00"));

  expect(getDialogOptions()).toMatchObject({ mode: "date", value: INITIAL_VALUE, minimumDate: new Date("2027-01-10T09:00") });
});

it("resolves to the chosen value", async () => {
  const result = androidDateTimeDialogs.pickTime(INITIAL_VALUE);

  getDialogOptions().onValueChange({}, new Date("2027-01-15T17:30"));

  await expect(result).resolves.toEqual(new Date("2027-01-15T17:30"));
});

it("resolves to null when the dialog is cancelled", async () => {
  const result = androidDateTimeDialogs.pickTime(INITIAL_VALUE);

  getDialogOptions().onDismiss();

  await expect(result).resolves.toBeNull();
});

it("rejects when the dialog cannot open", async () => {
  const result = androidDateTimeDialogs.pickTime(INITIAL_VALUE);

  getDialogOptions().onError(new Error("E_NO_ACTIVITY"));

  await expect(result).rejects.toThrow("E_NO_ACTIVITY");
});
