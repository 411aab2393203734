export const search = {
  title: "Search",
  placeholder: "Search notes",
  clear: "Clear search",
  resultCount_one: "1 note",
  resultCount_other: "{{count, number}} notes",
  noResults: { title: "No notes match", message: "Check the spelling, or try fewer words." },
} as const;
