import { CURRENT_SCHEMA_VERSION } from "@/storage/documentFormat";
import { getDocumentPaths } from "@/storage/documents";
import type { PreviewServices } from "~/dev/createPreviewServices";

import { ButtonRow, PanelSection, Switch } from "./controls";
import { restartApp } from "./restartApp";
import { useFakeState } from "./useFakeState";

const { targetPath, previousPath } = getDocumentPaths("notes");

export function StorageControls({ files }: PreviewServices) {
  function overwriteAndRestart(paths: string[], content: string): void {
    for (const path of paths) files.writeContent(path, content);
    restartApp();
  }

  return (
    <PanelSection title="Storage">
      <ButtonRow
        actions={{
          "Load sample notes": () => restartApp("sample"),
          "Load 1,000 lists": () => restartApp("large"),
          "Erase everything": () => restartApp("empty"),
          "Damage a file": () => overwriteAndRestart([targetPath], "{"),
          "Damage both copies": () => overwriteAndRestart([targetPath, previousPath], "{"),
          "Newer format": () =>
            overwriteAndRestart([targetPath], JSON.stringify({ schemaVersion: CURRENT_SCHEMA_VERSION + 1 })),
        }}
      />
      <Switch
        label="Disk full"
        isOn={useFakeState(files).isDiskFull}
        onChange={(isDiskFull) => files.state.update({ isDiskFull })}
      />
    </PanelSection>
  );
}
