import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const RECEIVER_CLASS = "com.google.firebase.iid.FirebaseInstanceIdReceiver";
const REMOVAL_MARKER = { $: { "android:name": RECEIVER_CLASS, "tools:node": "remove" } };

/** expo-notifications depends on Firebase Messaging, whose manifest exports a receiver for push, which the app does not use. */
const withoutPushReceiver: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherReceivers = application.receiver?.filter((receiver) => receiver.$["android:name"] !== RECEIVER_CLASS) ?? [];
    application.receiver = [...otherReceivers, REMOVAL_MARKER];
    return modConfig;
  });

export default withoutPushReceiver;
