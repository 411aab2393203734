import { useTranslation } from "react-i18next";

import { NotesIllustration } from "@/components/notes/NotesIllustration";
import { Screen } from "@/components/Screen";
import { HaloIcon } from "@/components/ui/HaloIcon";
import { ArrowDownTrayIcon, ExclamationTriangleIcon } from "@/components/ui/icons";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { truncateText } from "@/domain/text/textLimits";

import { ImportPreviewStep } from "./ImportPreviewStep";
import { ImportSummaryStep } from "./ImportSummaryStep";
import { MessageStep } from "./MessageStep";
import { ProgressStep } from "./ProgressStep";
import { useImport } from "./useImport";

/** A ZIP entry's path can be 65,535 bytes long. */
const MAX_SHOWN_PATH_LENGTH = 200;

function ImportSteps() {
  const { t } = useTranslation();
  const { confirmation, progress, result, startImport, cancelImport } = useImport();

  if (confirmation) return <ImportPreviewStep {...confirmation} onCancel={cancelImport} />;
  if (progress) return <ProgressStep icon={ArrowDownTrayIcon} progress={progress} onCancel={cancelImport} />;
  if (result?.status === "finished") return <ImportSummaryStep summary={result.summary} onChooseFile={startImport} />;
  if (result?.status === "failed") {
    const { reason, entryPath = "", limit = 0 } = result.failure;
    const isStorageFailure = reason === "diskFull" || reason === "saveFailed";
    return (
      <MessageStep
        illustration={<HaloIcon icon={ExclamationTriangleIcon} />}
        title={t(`backup.import.failures.${reason}.title`)}
        message={t(`backup.import.failures.${reason}.message`, {
          entryPath: truncateText(entryPath, MAX_SHOWN_PATH_LENGTH),
          limit,
        })}
        hint={t("backup.import.unchanged")}
        actionLabel={t(isStorageFailure ? "common.tryAgain" : "backup.import.chooseAnother")}
        onAction={startImport}
      />
    );
  }
  return (
    <MessageStep
      illustration={<NotesIllustration icon={ArrowDownTrayIcon} />}
      title={t("backup.import.intro.title")}
      message={t("backup.import.intro.message")}
      hint={t("backup.import.intro.hint")}
      actionLabel={t("backup.import.intro.action")}
      onAction={startImport}
    />
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t("backup.import.title")} />}>
      <ImportSteps />
    </Screen>
  );
}
