export const MEI_ACTIVITIES = ["commerce", "services", "mixed"] as const;
export type MeiActivity = (typeof MEI_ACTIVITIES)[number];

/** In reais: 5% of the minimum wage, plus 1,00 of ICMS and/or 5,00 of ISS. Source: Sebrae. */
export const MEI_DAS: { year: number; amounts: Record<MeiActivity, number> } = {
  year: 2026,
  amounts: { commerce: 82.05, services: 86.05, mixed: 87.05 },
};
