import type { ProductCalc, Project } from "./types";

export function countUsingChannel(products: readonly ProductCalc[], id: string): number {
  return products.filter((product) => product.channelId === id).length;
}

export function countUsingMaterial(products: readonly ProductCalc[], id: string): number {
  return products.filter(({ costSheet }) => costSheet?.lines.some((line) => line.materialId === id))
    .length;
}

export function countUsingCollaborator(projects: readonly Project[], id: string): number {
  return projects.filter((project) =>
    project.hours.some((entry) => entry.collaboratorId === id && entry.hours > 0),
  ).length;
}
