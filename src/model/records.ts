import { nanoid } from "nanoid/non-secure";

import { type ListName, MAX_NAME_LENGTH, MAX_RECORDS } from "./limits";
import { withoutArchived } from "./lookup";
import type { AppData, Channel, Collaborator, Material } from "./types";

export const LIST_NAMES = Object.keys(MAX_RECORDS) as ListName[];

export const newId = (): string => nanoid(12);
export const timestamp = (): string => new Date().toISOString();

/** Archived items do not count. */
export function countOf(data: AppData, name: ListName): number {
  if (name !== "channels" && name !== "materials") return data[name].length;
  return withoutArchived<Channel | Material>(data.settings[name]).length;
}

export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

export function newestFirst<Item extends { createdAt: string }>(list: readonly Item[]): Item[] {
  return [...list].sort((a, b) => compareText(b.createdAt, a.createdAt));
}

export function inTeamOrder(people: readonly Collaborator[]): Collaborator[] {
  return [...people].sort((a, b) => a.order - b.order);
}

/** Shortens the name, never in the middle of an emoji, until the suffix fits. */
export function nameWithSuffix(name: string, suffix: string): string {
  const kept = name.slice(0, MAX_NAME_LENGTH - suffix.length - 1).replace(/[\uD800-\uDBFF]$/, "");
  return `${kept.trimEnd()} ${suffix}`;
}
