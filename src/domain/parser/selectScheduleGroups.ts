import type { ReminderRequest } from "./findRequest";
import { type PhraseGroup, SERIES_END_WORDS } from "./groupTimePhrases";
import { hasDay, hasRepeat, type TimeFields } from "./phrases/timePhrase";
import { isWithinDayPart } from "./resolveTimesOfDay";
import { getEnclosingSpan, getTextBetween, isPrecededBy, type Sentence } from "./sentence";

const CLAUSE_END = /^(?:$| (?:[-.,;!?]|please))/;
const CONJUNCTION = / (?:and|or|then) /;
const SECOND_REQUEST =
  / (?:and|or|then) (?:$|(?:again|also|then) $|(?:another|1|a 2nd) |(?:\S+ ){0,3}(?:alarm|reminder|remind me) )/;

/** A higher rank is more likely to be the time of the reminder than a part of its title. */
function getRank(text: string, group: PhraseGroup): number {
  if (group.isAttributive) return 0;
  if (group.isBesideRequest) return 4;
  if (group.fields.clockTime !== undefined) return 3;
  return CLAUSE_END.test(text.slice(group.end)) ? 2 : 1;
}

function hasConflict(first: TimeFields, second: TimeFields): boolean {
  if (first.delay !== undefined || second.delay !== undefined) return first.relativeDate !== "today";
  if (hasDay(first) && hasDay(second) && first.isSeriesStart === second.isSeriesStart) return true;
  if (first.clockTime && second.clockTime) return true;
  if (first.dayPart && second.dayPart) return first.dayPart !== second.dayPart;
  const { clockTime, dayPart } = { ...first, ...second };
  const addsTime = second.clockTime !== undefined || second.dayPart !== undefined;
  return addsTime && clockTime !== undefined && dayPart !== undefined && !isWithinDayPart(clockTime, dayPart);
}

/** "Buy tickets for Friday" and "ask about Friday" name the subject of the task. */
function isTaskSubject(text: string, group: PhraseGroup): boolean {
  if (group.isBesideRequest) return false;
  return group.isAttributive || text.startsWith("for ", group.start) || isPrecededBy(text, group, ["to"]);
}

/**
 * Returns the entries of `groups` that state when the reminder is due; the others belong to the title.
 * In "remind me at 5 to book a table for 8 pm" that is "at 5".
 */
export function selectScheduleGroups({ text }: Sentence, groups: PhraseGroup[], request: ReminderRequest): PhraseGroup[] {
  const [mainGroup, ...otherGroups] = groups
    .map((group) => ({ ...group, rank: getRank(text, group) }))
    .sort((first, second) => second.rank - first.rank || second.start - first.start);
  if (mainGroup === undefined) return [];

  const followsRequest = mainGroup.isBesideRequest && mainGroup.start > request.end;
  const hasOwnTime = followsRequest && request.strength === "standard" && mainGroup.fields.leadTime === undefined;
  const secondTimeSeparator = mainGroup.isBesideRequest ? SECOND_REQUEST : CONJUNCTION;
  const selectedGroups: PhraseGroup[] = [mainGroup];
  let fields = mainGroup.fields;
  for (const group of otherGroups) {
    const isConflicting = hasConflict(fields, group.fields);
    const isSecondTime =
      isConflicting && !group.isAttributive && secondTimeSeparator.test(getTextBetween(text, mainGroup, group));
    const isSeriesEnd = hasRepeat(fields) && hasDay(group.fields) && isPrecededBy(text, group, SERIES_END_WORDS);
    if (isSecondTime || isSeriesEnd) {
      return [{ ...mainGroup, ...getEnclosingSpan([mainGroup, group]), fields: { isUnsupported: true } }];
    }
    if (!isConflicting && !(hasOwnTime && isTaskSubject(text, group))) {
      selectedGroups.push(group);
      fields = { ...fields, ...group.fields };
    }
  }
  return selectedGroups.sort((first, second) => first.start - second.start);
}
