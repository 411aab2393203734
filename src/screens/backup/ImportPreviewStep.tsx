import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ArchiveBoxIcon, ArrowDownTrayIcon, SquaresPlusIcon } from "@/components/ui/icons";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { PageActions } from "@/components/ui/Page";
import { Section } from "@/components/ui/Section";
import { hasAdditions, type ImportOptions } from "@/domain/backup/planImport";
import type { ImportPreview } from "@/store/backup/importFile";

import { CountSection } from "./CountSection";
import { OmissionSection } from "./OmissionSection";
import { SummaryView } from "./SummaryView";

const ARCHIVED_CHOICES = [
  { name: "excludeArchived", value: false, icon: ArchiveBoxIcon },
  { name: "includeArchived", value: true, icon: SquaresPlusIcon },
] as const;

interface ImportPreviewStepProps {
  preview: ImportPreview;
  onConfirm: (options: ImportOptions) => void;
  onCancel: () => void;
}

export function ImportPreviewStep({ preview, onConfirm, onCancel }: ImportPreviewStepProps) {
  const { t } = useTranslation();
  const [includesArchived, setIncludesArchived] = useState(false);
  const summary = includesArchived ? preview.withArchived : preview.withoutArchived;
  const archivedCount = preview.withoutArchived.omissionCounts.archivedNotes;

  return (
    <>
      <SummaryView
        icon={ArrowDownTrayIcon}
        title={t("backup.import.preview.title")}
        message={t(`backup.import.preview.message.${summary.sourceType}`)}
      >
        {archivedCount > 0 && (
          <Section title={t("backup.import.preview.archivedQuestion", { count: archivedCount })}>
            <ListGroup>
              {ARCHIVED_CHOICES.map(({ name, value, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  label={t(`backup.import.preview.${name}`)}
                  isChecked={value === includesArchived}
                  onPress={() => setIncludesArchived(value)}
                />
              ))}
            </ListGroup>
          </Section>
        )}
        <CountSection title={t("backup.import.preview.additions")} counts={summary.additionCounts} />
        <OmissionSection title={t("backup.import.preview.omissions")} summary={summary} />
      </SummaryView>
      <PageActions>
        <Button
          label={t("backup.import.preview.action")}
          isDisabled={!hasAdditions(summary)}
          onPress={() => onConfirm({ includesArchived })}
        />
        <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
      </PageActions>
    </>
  );
}
