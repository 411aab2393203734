import { foldText } from "@/domain/text/foldText";

import type { ChecklistLine, LineContent } from "./checklistLine";
import { getLinesInDisplayOrder } from "./lineOrder";

export interface ListMergePlan {
  reopenedLineIds: string[];
  addedLines: LineContent[];
}

/** Plans adding `capturedLines` to `lines` without duplicates: a matching done line reopens, and a matching open line stays. */
export function planListMerge(lines: readonly ChecklistLine[], capturedLines: readonly LineContent[]): ListMergePlan {
  const getKey = ({ text }: LineContent) => foldText(text.trim());
  // Reversed, so that an open line replaces a done line with the same key.
  const linesByKey = new Map(
    getLinesInDisplayOrder(lines)
      .reverse()
      .map((line) => [getKey(line), line]),
  );
  const plan: ListMergePlan = { reopenedLineIds: [], addedLines: [] };
  for (const capturedLine of capturedLines) {
    const match = linesByKey.get(getKey(capturedLine));
    if (!match) plan.addedLines.push(capturedLine);
    else if (match.done && !capturedLine.done) plan.reopenedLineIds.push(match.id);
  }
  return plan;
}
