import { type AndroidNativeProps, DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import type { DateTimeDialogs } from "@/services/DateTimeDialogs";

/** The native dialog keeps the fields of `value` that it does not edit, and uses the phone's clock format and first weekday. */
function openDialog(options: Pick<AndroidNativeProps, "mode" | "value" | "minimumDate">): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export const androidDateTimeDialogs: DateTimeDialogs = {
  pickDate: (initialValue, minimumDate) => openDialog({ mode: "date", value: initialValue, minimumDate }),
  pickTime: (initialValue) => openDialog({ mode: "time", value: initialValue }),
};
