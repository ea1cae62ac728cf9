import type * as z from "zod/mini";

import type {
  channelSchema,
  collaboratorSchema,
  materialSchema,
  productSchema,
  projectSchema,
  settingsSchema,
} from "./schemas";

export type ProductCalc = z.infer<typeof productSchema>;
export type Collaborator = z.infer<typeof collaboratorSchema>;
export type Project = z.infer<typeof projectSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Channel = z.infer<typeof channelSchema>;
export type Material = z.infer<typeof materialSchema>;

export type ChannelBand = Channel["bands"][number];
export type CostSheet = NonNullable<ProductCalc["costSheet"]>;
export type CostSheetLine = CostSheet["lines"][number];

/** What pricing needs, which a form can supply before its record exists. */
export type ProductInputs = Omit<ProductCalc, "id" | "name" | "createdAt" | "updatedAt">;
export type ProjectInputs = Omit<Project, "id" | "name" | "createdAt">;

/** The settings that a product's price depends on. */
export type ProductSettings = Pick<
  Settings,
  "meiTable" | "channels" | "materials" | "monthlyFixedCosts" | "monthlySales"
>;

/** One field per storage key. */
export interface AppData {
  productCalcs: ProductCalc[];
  collaborators: Collaborator[];
  projects: Project[];
  settings: Settings;
}

export type DataKey = keyof AppData;
