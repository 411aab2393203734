import { useTranslation } from "react-i18next";

import { NotesIllustration } from "@/components/notes/NotesIllustration";
import { BellIcon, type IconComponent, MicrophoneIcon } from "@/components/ui/icons";
import { MessageView } from "@/components/ui/MessageView";
import type { NoteFilter } from "@/store/notes/noteListSelectors";

const FILTER_ICONS: Partial<Record<NoteFilter, IconComponent>> = { reminders: BellIcon, voice: MicrophoneIcon };

export function BoardEmptyState({ filter }: { filter: NoteFilter }) {
  const { t } = useTranslation();
  return (
    <MessageView
      illustration={<NotesIllustration icon={FILTER_ICONS[filter]} />}
      title={t(`board.empty.${filter}.title`)}
      message={t(`board.empty.${filter}.message`)}
    />
  );
}
