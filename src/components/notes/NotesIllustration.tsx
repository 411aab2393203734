import { StyleSheet, View } from "react-native";

import type { IconComponent } from "@/components/ui/icons";
import { notePalettes, radii, spacing } from "@/theme";

import { CheckboxMark } from "./CheckboxMark";
import { FoldedCard } from "./FoldedCard";

const TEXT_BAR_WIDTHS = [46, 52, 32];
const { accent } = notePalettes.yellow;

/** Three overlapping notes. The front one shows `icon`, or a checklist when there is none. */
export function NotesIllustration({ icon: Icon }: { icon?: IconComponent }) {
  return (
    <View style={styles.illustration}>
      <View style={styles.leftCard}>
        <FoldedCard colour="pink" style={styles.card} />
      </View>
      <View style={styles.rightCard}>
        <FoldedCard colour="blue" style={styles.card} />
      </View>
      <View style={styles.frontCard}>
        <FoldedCard colour="yellow" style={[styles.card, Icon && styles.centred]}>
          {Icon ? (
            <Icon size={48} color={accent} />
          ) : (
            TEXT_BAR_WIDTHS.map((width, index) => (
              <View key={width} style={styles.row}>
                <CheckboxMark isChecked={index === 0} colour={accent} size={17} />
                <View style={[styles.textBar, { width }]} />
              </View>
            ))
          )}
        </FoldedCard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 220, height: 136, alignItems: "center" },
  card: { width: 108, height: 108, justifyContent: "center", gap: 9, padding: 14 },
  centred: { alignItems: "center" },
  leftCard: { position: "absolute", top: 18, left: 8, transform: [{ rotate: "-13deg" }] },
  rightCard: { position: "absolute", top: 18, right: 8, transform: [{ rotate: "12deg" }] },
  frontCard: { transform: [{ rotate: "-2deg" }] },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  textBar: { height: 5, borderRadius: radii.round, backgroundColor: accent, opacity: 0.35 },
});
