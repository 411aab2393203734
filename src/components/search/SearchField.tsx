import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { MagnifyingGlassIcon, XMarkIcon } from "@/components/ui/icons";
import { colours, radii, sizes, spacing, surfaces, typography } from "@/theme";

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

/** Fills the free width of its row. */
export function SearchField({ query, onChangeQuery, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, surfaces.outlined]}>
      <MagnifyingGlassIcon size={20} color={colours.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={t("search.placeholder")}
        placeholder={t("search.placeholder")}
        placeholderTextColor={colours.textMuted}
        cursorColor={colours.link}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[typography.body, styles.input]}
      />
      {query !== "" && (
        <IconButton variant="plain" icon={XMarkIcon} label={t("search.clear")} onPress={() => onChangeQuery("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingStart: 14,
    borderRadius: radii.control,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.iconButton, padding: 0, color: colours.textPrimary },
});
