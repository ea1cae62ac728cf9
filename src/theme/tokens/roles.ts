import { palette } from "./scales";
import type { LineKind } from "../../pricing/breakdown";
import type { Health } from "../../pricing/health";

export type Scheme = "light" | "dark";

/** The health colours also tint notices: risk for errors, attention for warnings, and so on. */
export type Tint = Health | "neutral";

export interface Colors {
  accent: string;
  onAccent: string;
  accentSoft: string;
  screen: string;
  bar: string;
  card: string;
  field: string;
  border: string;
  text: string;
  secondaryText: string;
  backdrop: string;
  tint: Record<Tint, { ink: string; ground: string }>;
}

const { sage, navy, green, gold, red, amber, emerald, blue, slate } = palette;

export const colorsByScheme: Record<Scheme, Colors> = {
  light: {
    accent: green[700],
    onAccent: palette.white,
    accentSoft: green[100],
    screen: sage[50],
    bar: sage[150],
    card: sage[100],
    field: sage[200],
    border: sage[300],
    text: sage[900],
    secondaryText: sage[600],
    backdrop: "rgba(13, 17, 23, 0.55)",
    tint: {
      risk: { ink: red[700], ground: red[100] },
      attention: { ink: amber[800], ground: amber[100] },
      healthy: { ink: emerald[800], ground: emerald[100] },
      optimal: { ink: blue[700], ground: blue[100] },
      neutral: { ink: sage[600], ground: sage[200] },
    },
  },
  dark: {
    accent: gold[500],
    onAccent: navy[900],
    accentSoft: gold[900],
    screen: navy[900],
    bar: navy[850],
    card: navy[800],
    field: navy[900],
    border: navy[700],
    text: gold[100],
    secondaryText: navy[400],
    backdrop: "rgba(0, 0, 0, 0.7)",
    tint: {
      risk: { ink: red[300], ground: red[950] },
      attention: { ink: amber[300], ground: amber[950] },
      healthy: { ink: emerald[300], ground: emerald[950] },
      optimal: { ink: blue[300], ground: blue[950] },
      neutral: { ink: navy[400], ground: navy[900] },
    },
  },
};

export const lineColors: Record<LineKind, string> = {
  product: slate[500],
  materials: slate[500],
  team: slate[500],
  labour: palette.cyan[600],
  packaging: slate[400],
  overhead: slate[400],
  indirect: slate[300],
  extras: slate[300],
  fees: amber[600],
  taxes: palette.violet[500],
  das: palette.violet[500],
  other: palette.pink[500],
  fixedCosts: palette.brown[500],
  profit: green[500],
};

export const radius = { tile: 12, row: 14, field: 16, card: 18, dialog: 24, pill: 999 } as const;

export const size = { touch: 44, button: 48, field: 52, addButton: 60, column: 600 } as const;

export const raisedShadow = "0 4px 10px rgba(0, 0, 0, 0.28)";
