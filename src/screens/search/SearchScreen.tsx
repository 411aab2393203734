import { useState } from "react";

import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/search/SearchField";
import { SearchResults } from "@/components/search/SearchResults";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { openNote } from "@/navigation/routes";

export function SearchScreen() {
  const [query, setQuery] = useState("");
  const header = (
    <ScreenHeader>
      <SearchField autoFocus query={query} onChangeQuery={setQuery} />
    </ScreenHeader>
  );

  return (
    <Screen isFullWidth avoidsKeyboard header={header}>
      <SearchResults query={query} onNotePress={openNote} />
    </Screen>
  );
}
