import type { ChannelBand } from "../../model/types";
import { toBasisPoints, toPercent } from "../units";

export interface ChannelTemplate {
  group: "direct" | "marketplace" | "delivery";
  /** Year and month in which the fees were checked. */
  asOf?: string;
  /** Set where the commission depends on the category; it is added to every band's fee %. */
  commission?: { usual: number; lowest: number; highest: number };
  bands: readonly (readonly [from: number, feePct: number, feeFixed: number])[];
}

// For parcels of 300–500 g. Below 11,90 the fixed part is half the price instead.
// prettier-ignore
const MERCADO_LIVRE = {
  group: "marketplace",
  asOf: "2026-11",
  bands: [
    [0, 50, 0], [11.9, 0, 5.95], [19, 0, 6.95], [49, 0, 8.25], [79, 0, 13.85],
    [100, 0, 16.15], [120, 0, 18.15], [150, 0, 20.45], [200, 0, 23.25],
  ],
} as const;

// prettier-ignore
const TEMPLATES = {
  pix: { group: "direct", bands: [[0, 0, 0]] },
  debit: { group: "direct", asOf: "2026-10", bands: [[0, 1.37, 0]] },
  credit: { group: "direct", asOf: "2026-10", bands: [[0, 3.15, 0]] },
  creditIn12: { group: "direct", asOf: "2026-10", bands: [[0, 12.4, 0]] },
  shopee: {
    group: "marketplace",
    asOf: "2026-10",
    bands: [[0, 70, 0], [9, 20, 4.5], [80, 14, 16], [100, 14, 20], [200, 14, 26]],
  },
  mercadoLivreClassic: { ...MERCADO_LIVRE, commission: { usual: 12, lowest: 10, highest: 14 } },
  mercadoLivrePremium: { ...MERCADO_LIVRE, commission: { usual: 17, lowest: 15, highest: 19 } },
  tiktokShop: {
    group: "marketplace",
    asOf: "2026-07",
    bands: [[0, 16, 4], [50, 12, 6], [833.34, 6, 56]],
  },
  amazon: {
    group: "marketplace",
    asOf: "2026-09",
    commission: { usual: 12, lowest: 10, highest: 15 },
    bands: [[0, 0, 2]],
  },
  ifoodBasic: { group: "delivery", asOf: "2026-06", bands: [[0, 15.2, 0]] },
  ifoodDelivery: { group: "delivery", asOf: "2026-06", bands: [[0, 26.2, 0]] },
} satisfies Record<string, ChannelTemplate>;

export type TemplateId = keyof typeof TEMPLATES;
export const CHANNEL_TEMPLATES: Record<TemplateId, ChannelTemplate> = TEMPLATES;
export const TEMPLATE_IDS = Object.keys(TEMPLATES) as TemplateId[];

/** A band's fee % with the commission in it replaced by another. */
export function withCommission(feePct: number, oldPct: number, newPct: number): number {
  return toPercent(
    Math.max(0, toBasisPoints(feePct) - toBasisPoints(oldPct)) + toBasisPoints(newPct),
  );
}

export function templateBands({ bands, commission }: ChannelTemplate): ChannelBand[] {
  return bands.map(([from, feePct, feeFixed]) => ({
    from,
    feePct: withCommission(feePct, 0, commission?.usual ?? 0),
    feeFixed,
  }));
}
