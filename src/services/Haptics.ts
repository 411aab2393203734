export type HapticEffect = "toggle" | "dragStart" | "dragEnd" | "delete";

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
