import type { NoteColour } from "@/domain/notes/note";

export const colours = {
  background: "#070B1E",
  glow: "#4C66F5",
  surface: "#141B3D",
  surfaceRaised: "#1D2650",
  backdrop: "#02040EC4",
  controlFill: "#FFFFFF0F",
  controlFillPressed: "#FFFFFF1F",
  controlBorder: "#FFFFFF1F",
  divider: "#FFFFFF14",
  sheetHandle: "#FFFFFF47",
  textPrimary: "#F3F5FB",
  textSecondary: "#B0B8D8",
  textMuted: "#8C95BD",
  primary: "#4659B8",
  primaryPressed: "#394AA0",
  primaryBorder: "#6478D8",
  primaryTint: "#4659B82E",
  selectedFill: "#4659B873",
  link: "#93A6FF",
  danger: "#FF9FA3",
  warning: "#FFD68A",
  warningFill: "#FFD68A1A",
  warningBorder: "#FFD68A52",
  success: "#7FDDB0",
  recording: "#D6414B",
  recordingTint: "#D6414B33",
  noteText: "#1B1D2A",
  noteTextSecondary: "#3C3F52",
  noteTextDone: "#55586B",
  noteControlFill: "#FFFFFF8C",
  noteDivider: "#1B1D2A1F",
  noteHighlight: "#FFFFFF",
  noteSelection: "#4659B859",
};

export interface NotePalette {
  background: string;
  /** For checkboxes, progress and badges. Its contrast with `background` is at least 6.1:1. */
  accent: string;
}

export const notePalettes: Record<NoteColour, NotePalette> = {
  yellow: { background: "#FCEFB0", accent: "#6B5300" },
  pink: { background: "#FAD4DF", accent: "#8C2748" },
  blue: { background: "#CFE3FA", accent: "#1D4C86" },
  green: { background: "#D3EED6", accent: "#1F5C33" },
  lavender: { background: "#E1D9FA", accent: "#503A9B" },
  peach: { background: "#FDDDC4", accent: "#80400F" },
};
