import { dequal } from "dequal/lite";

import type { Edit } from "./edit";
import { findById } from "../../model/lookup";
import { timestamp } from "../../model/records";
import type { ProductCalc } from "../../model/types";
import type { ProductChange } from "../../pricing/bulk";

export type BulkKind = "cost" | "prices" | "delete";

export interface BulkChange {
  kind: BulkKind;
  before: ProductCalc[];
  /** A product that is missing here is deleted. */
  after: ProductCalc[];
}

export function bulkRevision(kind: BulkKind, changes: readonly ProductChange[]): BulkChange {
  const updatedAt = timestamp();
  return {
    kind,
    before: changes.map((change) => change.before),
    after: changes.map((change) => ({ ...change.after, updatedAt })),
  };
}

export function applyBulk({ before, after }: BulkChange): Edit {
  return (data) => ({
    ...data,
    productCalcs: data.productCalcs.flatMap((product) =>
      findById(before, product.id) ? (findById(after, product.id) ?? []) : product,
    ),
  });
}

/** Whatever the user changed since, such as a name or a cost typed anew, stays. */
export function undoBulk({ kind, before, after }: BulkChange): Edit {
  const field = kind === "cost" ? "productCost" : "price";
  return (data) => {
    const reverted = data.productCalcs.map((product) => {
      const was = findById(before, product.id);
      const became = findById(after, product.id);
      if (!was || became?.[field] !== product[field]) return product;
      return dequal(became, product) ? was : { ...product, [field]: was[field] };
    });
    const deleted = before.filter(({ id }) => !findById(after, id) && !findById(reverted, id));
    return { ...data, productCalcs: [...reverted, ...deleted] };
  };
}
