import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  ArchiveBoxIcon,
  ArrowPathIcon,
  BellIcon,
  BellSlashIcon,
  CheckCircleIcon,
  Cog6ToothIcon,
  DocumentDuplicateIcon,
  DocumentIcon,
  DocumentTextIcon,
  ExclamationTriangleIcon,
  MicrophoneIcon,
  PhotoIcon,
  TrashIcon,
} from "@/components/ui/icons";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";

/** In display order. */
const COUNT_ROWS = [
  { type: "notes", icon: DocumentTextIcon },
  { type: "newNotes", icon: DocumentTextIcon },
  { type: "updatedNotes", icon: ArrowPathIcon, hasDescription: true },
  { type: "continuations", icon: DocumentDuplicateIcon, hasDescription: true },
  { type: "reminders", icon: BellIcon },
  { type: "recordings", icon: MicrophoneIcon },
  { type: "settings", icon: Cog6ToothIcon },
  { type: "existingNotes", icon: CheckCircleIcon, hasDescription: true },
  { type: "archivedNotes", icon: ArchiveBoxIcon },
  { type: "trashedNotes", icon: TrashIcon },
  { type: "emptyNotes", icon: DocumentIcon },
  { type: "attachments", icon: PhotoIcon, hasDescription: true },
  { type: "missingRecordings", icon: ExclamationTriangleIcon, hasDescription: true },
  { type: "pastReminders", icon: BellSlashIcon, hasDescription: true },
] as const;

interface CountSectionProps {
  title: string;
  counts: Partial<Record<(typeof COUNT_ROWS)[number]["type"], number>>;
  extraRows?: ReactNode[];
}

/** One row for each count above zero. Renders nothing when there is no row. */
export function CountSection({ title, counts, extraRows = [] }: CountSectionProps) {
  const { t } = useTranslation();
  const rows = COUNT_ROWS.filter(({ type }) => counts[type]);
  if (rows.length + extraRows.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {rows.map((row) => (
          <ListRow
            key={row.type}
            icon={row.icon}
            label={t(`backup.counts.${row.type}`, { count: counts[row.type] ?? 0 })}
            description={"hasDescription" in row ? t(`backup.descriptions.${row.type}`) : undefined}
          />
        ))}
        {extraRows}
      </ListGroup>
    </Section>
  );
}
