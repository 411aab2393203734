import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

const JVM_ARGUMENTS = "-Xmx4096m -XX:MaxMetaspaceSize=1536m";

/** With the template's 2 GB heap and 512 MB metaspace, R8 and Android Lint can run out of memory in a release build. */
const withGradleMemory: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, "org.gradle.jvmargs", JVM_ARGUMENTS);
    return modConfig;
  });

export default withGradleMemory;
