import { useTranslation } from "react-i18next";

import { NotesIllustration } from "@/components/notes/NotesIllustration";
import { Screen } from "@/components/Screen";
import { Button } from "@/components/ui/Button";
import { HaloIcon } from "@/components/ui/HaloIcon";
import { ArrowUpTrayIcon, CheckIcon, ExclamationTriangleIcon } from "@/components/ui/icons";
import { PageActions } from "@/components/ui/Page";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAppDispatch } from "@/hooks/useAppStore";
import { navigateBack } from "@/navigation/routes";
import { type BackupCounts, type BackupResult, createBackup } from "@/store/backup/createBackup";

import { CountSection } from "./CountSection";
import { MessageStep } from "./MessageStep";
import { ProgressStep } from "./ProgressStep";
import { SummaryView } from "./SummaryView";
import { useTask } from "./useTask";

function BackupSummaryStep({ fileName, counts }: { fileName: string; counts: BackupCounts }) {
  const { t } = useTranslation();
  const { missingRecordings, ...savedCounts } = counts;
  return (
    <>
      <SummaryView icon={CheckIcon} title={t("backup.export.finished.title")} message={t("backup.export.finished.message")}>
        <CountSection title={t("backup.export.finished.contents", { fileName })} counts={savedCounts} />
        <CountSection title={t("backup.leftOut")} counts={{ missingRecordings }} />
      </SummaryView>
      <PageActions>
        <Button label={t("backup.done")} onPress={navigateBack} />
      </PageActions>
    </>
  );
}

function BackupSteps() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { progress, result, startTask, cancelTask } = useTask<BackupResult>();
  const startBackup = () => startTask((task) => dispatch(createBackup(task)));

  if (progress) return <ProgressStep icon={ArrowUpTrayIcon} progress={progress} onCancel={cancelTask} />;
  if (result?.status === "finished") return <BackupSummaryStep fileName={result.fileName} counts={result.counts} />;
  if (result?.status === "failed") {
    return (
      <MessageStep
        illustration={<HaloIcon icon={ExclamationTriangleIcon} />}
        title={t("backup.export.failed.title")}
        message={t(`backup.export.failed.${result.reason}`)}
        hint={t("backup.export.failed.hint")}
        actionLabel={t("common.tryAgain")}
        onAction={startBackup}
      />
    );
  }
  return (
    <MessageStep
      illustration={<NotesIllustration icon={ArrowUpTrayIcon} />}
      title={t("backup.export.intro.title")}
      message={t("backup.export.intro.message")}
      hint={t("backup.export.intro.hint")}
      actionLabel={t("backup.export.intro.action")}
      onAction={startBackup}
    />
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t("backup.export.title")} />}>
      <BackupSteps />
    </Screen>
  );
}
