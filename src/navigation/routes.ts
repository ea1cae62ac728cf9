import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ReplyAddress } from "./reply";
import type { CostSheet, Material, ProductInputs, ProjectInputs } from "../model/types";
import type { TemplateId } from "../pricing/brazil/channelTemplates";
import type { SimplesAnnex } from "../pricing/brazil/simples";
import type { Cents } from "../pricing/units";
import type { BulkKind } from "../store/edits/bulk";

/** A price picked from advice or from the shelf prices, with the channel that it holds on. */
export interface PickedPrice {
  price: Cents;
  channelId?: string;
}

export interface ProductResultParams {
  name: string;
  /** Its `price` is the one to look at. */
  product: ProductInputs;
  replyTo: ReplyAddress<PickedPrice>;
}

/** Opens a record, a copy of it or, with no id, a new one. */
export type RecordParams = { id?: string; asCopy?: boolean } | undefined;

export type RootRoutes = {
  Tabs: undefined;
  Calculator: RecordParams;
  ProductDetail: ProductResultParams & { ownPrice: number };
  CompareChannels: ProductResultParams;
  WhatIf: ProductResultParams;
  CostSheet: { sheet: CostSheet | null; replyTo: ReplyAddress<CostSheet | null> };
  BulkChange: { kind: BulkKind; ids: string[] };
  CollaboratorForm: RecordParams;
  ProjectForm: RecordParams;
  ServiceDetail: { name: string; project: ProjectInputs } | undefined;
  ServiceSettings: undefined;
  FixedCosts: undefined;
  RateFinder: { annex: SimplesAnnex; replyTo: ReplyAddress<number> };
  ChannelTemplates: { replyTo?: ReplyAddress<string> };
  /** Only Settings passes `deletable`: an open calculation may be using the item. */
  ChannelForm: {
    id?: string;
    deletable?: boolean;
    templateId?: TemplateId;
    replyTo?: ReplyAddress<string>;
  };
  MaterialPicker: { replyTo: ReplyAddress<Material> };
  MaterialForm: {
    id?: string;
    deletable?: boolean;
    name?: string;
    replyTo?: ReplyAddress<Material>;
  };
  ShareText: { kind: "quote" | "priceList"; text: string };
  Backup: undefined;
  Restore: { replyTo: ReplyAddress<"restored"> };
  SetAside: undefined;
};

export type TabRoutes = { products: undefined; services: undefined; settings: undefined };
export type ServicesRoutes = { Team: undefined; Projects: undefined };
export type SettingsRoutes = {
  Settings: undefined;
  Channels: undefined;
  Materials: undefined;
  Help: undefined;
};

type Routes = RootRoutes & ServicesRoutes & SettingsRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this types useNavigation
    interface RootParamList extends Routes {}
  }
}
