import type { AppData, Settings } from "./types";
import { MEI_ACTIVITIES, MEI_DAS } from "../pricing/brazil/mei";

export const SCHEMA_VERSION = 1;
export const DEFAULT_MARGIN_PCT = 20;
const DEFAULT_TAX_PCT = 6;

export const DEFAULT_SETTINGS: Settings = {
  schemaVersion: SCHEMA_VERSION,
  serviceOverhead: 0,
  serviceMarginPct: DEFAULT_MARGIN_PCT,
  serviceTaxPct: DEFAULT_TAX_PCT,
  serviceTaxMode: "percent",
  serviceMeiActivity: "services",
  meiTable: MEI_ACTIVITIES.map((activity) => ({ activity, monthlyDas: MEI_DAS.amounts[activity] })),
  language: "system",
  theme: "system",
  monthlyFixedCosts: 0,
  monthlySales: 0,
  channels: [],
  materials: [],
  lastTaxSetup: {
    taxMode: "percent",
    taxPct: DEFAULT_TAX_PCT,
    meiActivity: "commerce",
    meiMonthlyUnits: 0,
  },
  lastHourlyPay: 0,
};

export const EMPTY_DATA: AppData = {
  productCalcs: [],
  collaborators: [],
  projects: [],
  settings: DEFAULT_SETTINGS,
};
