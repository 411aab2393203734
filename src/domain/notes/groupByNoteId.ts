/** Groups `records` by `noteId`. Keys and groups keep the order of `records`. */
export function groupByNoteId<NoteRecord extends { noteId: string }>(
  records: readonly NoteRecord[],
): Map<string, NoteRecord[]> {
  const groups = new Map<string, NoteRecord[]>();
  for (const record of records) {
    const group = groups.get(record.noteId);
    if (group) group.push(record);
    else groups.set(record.noteId, [record]);
  }
  return groups;
}
