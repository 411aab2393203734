import type { ReactNode } from "react";

import { ListGroup } from "./ListGroup";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet } from "./Sheet";

export interface MenuItem extends ListRowProps {
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClosed: () => void;
  /** Shown above the items. */
  children?: ReactNode;
}

/** A sheet of actions, each of which also closes it. */
export function MenuSheet({ title, items, onClosed, children }: MenuSheetProps) {
  return (
    <Sheet title={title} onClosed={onClosed}>
      {(closeSheet) => (
        <>
          {children}
          <ListGroup variant="sheet">
            {items.map((item) => (
              <ListRow
                key={item.label}
                {...item}
                onPress={() => {
                  item.onPress();
                  closeSheet();
                }}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}
