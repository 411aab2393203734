import { createReminderFixture } from "~/test/fixtures/records";

import { getUnusedOsAlarmId } from "./osAlarmIds";

it.each([
  [[], 2],
  [[7, 3], 8],
])("returns an id above the test alarm's and %j", (usedIds, expectedId) => {
  expect(getUnusedOsAlarmId(usedIds.map((osAlarmId) => createReminderFixture({ osAlarmId })))).toBe(expectedId);
});
