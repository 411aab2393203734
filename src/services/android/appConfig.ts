import Constants from "expo-constants";
import * as v from "valibot";

const appConfigSchema = v.object({
  version: v.string(),
  android: v.object({ package: v.string() }),
  extra: v.object({ adBannerUnitId: v.string() }),
});

/** Returns the values of app.config.ts that the build embedded in the app. */
export function getAppConfig(): v.InferOutput<typeof appConfigSchema> {
  return v.parse(appConfigSchema, Constants.expoConfig);
}
