import { useTranslation } from "react-i18next";

import { ListBulletIcon } from "@/components/ui/icons";
import { LinkRow } from "@/components/ui/LinkRow";
import { ListGroup } from "@/components/ui/ListGroup";
import { Section } from "@/components/ui/Section";
import { MAX_LINE_COUNT } from "@/domain/checklist/checklistLine";
import type { NoteDraft } from "@/domain/notes/noteDraft";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectChecklistByTitle, selectLines } from "@/store/notes/noteSelectors";
import { selectActiveReminder } from "@/store/reminders/reminderSelectors";

interface ExistingListOfferProps {
  draft: NoteDraft;
  onAccept: (checklistId: string) => void;
}

/** Offers to add a captured list to the checklist that has the same title and capacity for its lines. */
export function ExistingListOffer({ draft, onAccept }: ExistingListOfferProps) {
  const { t } = useTranslation();
  const checklist = useAppSelector((state) => (draft.isChecklist ? selectChecklistByTitle(state, draft.title) : undefined));
  const lineCount = useAppSelector((state) => (checklist ? selectLines(state, checklist.id).length : 0));
  const reminder = useAppSelector((state) => checklist && selectActiveReminder(state, { noteId: checklist.id, lineId: null }));
  if (!checklist || lineCount + draft.lines.length > MAX_LINE_COUNT) return null;

  return (
    <Section title={t("capture.preview.existingList")}>
      <ListGroup>
        <LinkRow
          icon={ListBulletIcon}
          label={t("capture.preview.addToList", { title: checklist.title })}
          description={t(
            reminder && draft.reminder ? "capture.preview.replacesReminder" : "capture.preview.existingListDetail",
          )}
          onPress={() => onAccept(checklist.id)}
        />
      </ListGroup>
    </Section>
  );
}
