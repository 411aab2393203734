import { colours } from "@/theme";

import { AppText } from "./AppText";
import { ChevronRightIcon } from "./icons";
import { ListRow, type ListRowProps } from "./ListRow";

interface LinkRowProps extends ListRowProps {
  onPress: () => void;
  value?: string;
}

/** A list row that ends with an optional `value` and a chevron. */
export function LinkRow({ value, ...rowProps }: LinkRowProps) {
  return (
    <ListRow {...rowProps}>
      {value !== undefined && (
        <AppText variant="body" colour={colours.textSecondary} maxFontSizeMultiplier={1.4}>
          {value}
        </AppText>
      )}
      <ChevronRightIcon size={18} color={colours.textSecondary} />
    </ListRow>
  );
}
