import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { XML } from "expo/config-plugins";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
const COPIED_PATHS = ["app.config.ts", "package.json", "assets", "modules", "plugins"];
const DEFAULT_ENVIRONMENT = { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ADMOB_APP_ID: "", ADMOB_BANNER_UNIT_ID: "" };

/** A temporary copy of the project, so that prebuild never changes the checkout's android/ or package.json. */
export class PrebuildProject {
  readonly directory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), "stickler-prebuild-")));

  constructor() {
    for (const copiedPath of COPIED_PATHS) {
      fs.cpSync(path.join(REPOSITORY_ROOT, copiedPath), this.resolvePath(copiedPath), { recursive: true });
    }
    fs.symlinkSync(path.join(REPOSITORY_ROOT, "node_modules"), this.resolvePath("node_modules"), "junction");
  }

  runPrebuild(...options: string[]): void {
    this.runExpoTool("cli", ["prebuild", "--platform", "android", "--no-install", ...options]);
  }

  readAppConfig(environment: Record<string, string> = {}) {
    return JSON.parse(this.runExpoTool("cli", ["config", "--type", "public", "--json"], environment));
  }

  /** Returns the Gradle project directory of every autolinked Expo module and React Native library. */
  listLibraryDirectories(): string[] {
    const runAutolinking = (command: string) =>
      JSON.parse(this.runExpoTool("autolinking", [command, "--platform", "android", "--json"]));
    const expoProjects = runAutolinking("resolve").modules.flatMap((expoModule) => expoModule.projects ?? []);
    const { dependencies } = runAutolinking("react-native-config");
    const reactNativeProjects = Object.keys(dependencies).map((name) => dependencies[name].platforms.android);
    return [...expoProjects, ...reactNativeProjects].map((gradleProject) => gradleProject.sourceDir);
  }

  resolvePath(filePath: string): string {
    return path.resolve(this.directory, filePath);
  }

  listFiles(directory: string): string[] {
    return fs.readdirSync(this.resolvePath(directory)).sort();
  }

  readText(filePath: string): string {
    return fs.readFileSync(this.resolvePath(filePath), "utf8");
  }

  readXml(filePath: string) {
    return XML.parseXMLAsync(this.readText(filePath));
  }

  deleteDirectory(): void {
    fs.rmSync(this.directory, { recursive: true });
  }

  private runExpoTool(toolName: string, toolArguments: string[], environment: Record<string, string> = {}): string {
    const toolPath = path.join(REPOSITORY_ROOT, "node_modules/expo/bin", toolName);
    return execFileSync(process.execPath, [toolPath, ...toolArguments], {
      cwd: this.directory,
      env: { ...process.env, ...DEFAULT_ENVIRONMENT, ...environment },
      encoding: "utf8",
      stdio: "pipe",
    });
  }
}
