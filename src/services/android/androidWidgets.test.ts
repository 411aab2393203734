import { widgetsModule } from "~/modules/stickler/src/WidgetsModule";

import { androidWidgets } from "./androidWidgets";

jest.mock("~/modules/stickler/src/WidgetsModule", () => ({ widgetsModule: { updateWidgets: jest.fn() } }));

it("sends the snapshots as one JSON array", async () => {
  await androidWidgets.updateWidgets([{ kind: "removed", widgetId: 7 }]);

  expect(widgetsModule.updateWidgets).toHaveBeenCalledWith('[{"kind":"removed","widgetId":7}]');
});
