import type { Permille } from "./units";

export const HEALTH_LEVELS = ["risk", "attention", "healthy", "optimal"] as const;
export type Health = (typeof HEALTH_LEVELS)[number];

/** The lowest margin of each band. */
export const HEALTH_FLOOR: Record<Health, Permille> = {
  risk: -Infinity,
  attention: 0,
  healthy: 100,
  optimal: 250,
};

export function healthOf(margin: Permille): Health {
  if (margin >= HEALTH_FLOOR.optimal) return "optimal";
  if (margin >= HEALTH_FLOOR.healthy) return "healthy";
  return margin >= HEALTH_FLOOR.attention ? "attention" : "risk";
}
