import { getLocalTime, resolveLocalTime } from "@/domain/time/localTime";
import type { DateTimeDialogs } from "@/services/DateTimeDialogs";
import { getLocalDate } from "~/test/fakes/schedule/localDates";

import { showSystemDialog } from "./showSystemDialog";

export const browserDateTimeDialogs: DateTimeDialogs = {
  async pickDate(initialValue, minimumDate) {
    const [defaultValue, min] = [initialValue, minimumDate].map((date) => getLocalDate(date.getTime()));
    const input = (
      <input required type="date" name="date" aria-label="Date" defaultValue={defaultValue} min={min} max="9999-12-31" />
    );
    const formData = await showSystemDialog("Select date", input);
    return formData && new Date(`${formData.get("date")}T${getLocalTime(initialValue)}`);
  },

  async pickTime(initialValue) {
    const input = <input required type="time" name="time" aria-label="Time" defaultValue={getLocalTime(initialValue)} />;
    const formData = await showSystemDialog("Select time", input);
    return formData && resolveLocalTime(initialValue, String(formData.get("time")));
  },
};
