export const HIRING_KINDS = ["owner", "mei", "simples", "presumido"] as const;
export type HiringKind = (typeof HIRING_KINDS)[number];

/** Estimates, as % of salary: FGTS, employer's INSS, 13th salary, holidays and dismissal fine. */
export const PAYROLL_CHARGES: { year: number; percent: Record<HiringKind, number> } = {
  year: 2026,
  percent: { owner: 0, mei: 35.78, simples: 32.2, presumido: 65.41 },
};
