import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { CheckIcon } from "@/components/ui/icons";
import { PageActions } from "@/components/ui/Page";
import { hasAdditions, type ImportSummary } from "@/domain/backup/planImport";
import { returnToBoard } from "@/navigation/routes";

import { CountSection } from "./CountSection";
import { OmissionSection } from "./OmissionSection";
import { SummaryView } from "./SummaryView";

interface ImportSummaryStepProps {
  summary: ImportSummary;
  onChooseFile: () => void;
}

export function ImportSummaryStep({ summary, onChooseFile }: ImportSummaryStepProps) {
  const { t } = useTranslation();
  const outcome = hasAdditions(summary) ? "finished" : "nothingNew";
  return (
    <>
      <SummaryView icon={CheckIcon} title={t(`backup.import.${outcome}.title`)} message={t(`backup.import.${outcome}.message`)}>
        <CountSection title={t("backup.import.finished.additions")} counts={summary.additionCounts} />
        <OmissionSection title={t("backup.leftOut")} summary={summary} />
      </SummaryView>
      <PageActions>
        <Button label={t("backup.import.finished.action")} onPress={returnToBoard} />
        <Button variant="secondary" label={t("backup.import.chooseAnother")} onPress={onChooseFile} />
      </PageActions>
    </>
  );
}
