export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 14, card: 18, sheet: 24, round: 999 };

export const sizes = {
  chip: 36,
  largeChip: 40,
  iconButton: 44,
  touchTarget: 48,
  button: 52,
  listRow: 56,
  notePadding: 18,
  /** On a wide screen, everything except the card grid is centred at this width. */
  maxContentWidth: 640,
};

/** Returns the `hitSlop` that extends a control of `size` to the minimum touch target. */
export function getHitSlop(size: number): number {
  return (sizes.touchTarget - size) / 2;
}
