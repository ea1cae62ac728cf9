import { MAX_CENTS, toReais } from "../pricing/units";

export const MAX_AMOUNT = toReais(MAX_CENTS);
export const MAX_NAME_LENGTH = 60;
export const MAX_QUANTITY = 9_999_999;
export const MIN_QUANTITY = 0.001;
export const MAX_DURATION = 99_999;
export const MONTHLY_HOURS = { min: 1, max: 400 } as const;

export const MAX_RECORDS = {
  productCalcs: 3000,
  collaborators: 200,
  projects: 1000,
  channels: 50,
  materials: 1000,
} as const;

/** Android writes a larger value under one key, but cannot read it back. */
export const MAX_KEY_BYTES = 1_800_000;
export const MAX_TOTAL_BYTES = 4_500_000;

export type ListName = keyof typeof MAX_RECORDS;
export type Limit = ListName | "amount" | "keySize" | "totalSize";
