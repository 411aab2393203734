import { StyleSheet, Text } from "react-native";

import { containsAnyTerm, highlightMatches } from "@/domain/search/highlightMatches";
import { colours, fonts } from "@/theme";

/** The children of a `Text`, with each occurrence of `terms` emphasised. */
export function HighlightedText({ text, terms }: { text: string; terms: readonly string[] }) {
  if (terms.length === 0 || !containsAnyTerm(text, terms)) return text;
  return highlightMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: fonts.semiBold, color: colours.noteText, backgroundColor: colours.noteHighlight },
});
