import { useTranslation } from "react-i18next";

import { BellSlashIcon, ExclamationTriangleIcon } from "@/components/ui/icons";
import { ListRow } from "@/components/ui/ListRow";
import type { ImportSummary } from "@/domain/backup/planImport";
import { colours } from "@/theme";

import { CountSection } from "./CountSection";

const MAX_LISTED_FILE_COUNT = 20;

function UnreadableNotesRow({ fileNames }: { fileNames: string[] }) {
  const { t } = useTranslation();
  const descriptionRows = fileNames.slice(0, MAX_LISTED_FILE_COUNT);
  const unlistedCount = fileNames.length - descriptionRows.length;
  if (unlistedCount > 0) descriptionRows.push(t("backup.import.moreFileNames", { count: unlistedCount }));
  return (
    <ListRow
      icon={ExclamationTriangleIcon}
      colour={colours.warning}
      label={t("backup.counts.unreadableNotes", { count: fileNames.length })}
      description={descriptionRows.join("\n")}
    />
  );
}

function KeepFeaturesRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={BellSlashIcon}
      label={t("backup.import.keepFeatures.label")}
      description={t("backup.import.keepFeatures.description")}
    />
  );
}

/** Names everything that an import leaves out. */
export function OmissionSection({ title, summary }: { title: string; summary: ImportSummary }) {
  const { sourceType, omissionCounts, unreadableFileNames } = summary;
  const extraRows = [
    unreadableFileNames.length > 0 && <UnreadableNotesRow key="unreadableNotes" fileNames={unreadableFileNames} />,
    sourceType === "keep" && <KeepFeaturesRow key="keepFeatures" />,
  ];
  return <CountSection title={title} counts={omissionCounts} extraRows={extraRows.filter(Boolean)} />;
}
