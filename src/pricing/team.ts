import { percentOf } from "./breakdown";
import { monthlyDas } from "./business";
import { add, type Exact, exact, roundNearest, scale, sum, ZERO } from "./exact";
import { NO_FEE, type Sale, totalCost } from "./sale";
import { type Outcome, priceForMargin } from "./solver";
import { type Cents, HUNDRED_PERCENT, toBasisPoints, toCents, toHundredths } from "./units";
import type { Collaborator, Settings } from "../model/types";

export type Pay = Pick<Collaborator, "salary" | "benefits" | "chargesPct" | "hoursPerMonth">;

export function totalHours(hours: readonly number[]): number {
  return hours.reduce((total, part) => total + toHundredths(part), 0) / 100;
}

/** The part of a monthly amount that falls on some of the month's hours. */
export function prorate(monthly: Exact, hours: number, monthlyHours: number): Exact {
  return monthlyHours > 0 ? scale(monthly, toHundredths(hours), toHundredths(monthlyHours)) : ZERO;
}

export function monthlyCostOf({ salary, chargesPct, benefits }: Pay): Exact {
  const withCharges = percentOf(toCents(salary), HUNDRED_PERCENT + toBasisPoints(chargesPct));
  return add(withCharges, exact(toCents(benefits)));
}

export function personCost(pay: Pay): { monthly: Cents; perHour: Cents } {
  const monthly = monthlyCostOf(pay);
  return {
    monthly: roundNearest(monthly),
    perHour: roundNearest(prorate(monthly, 1, pay.hoursPerMonth)),
  };
}

/** The active people, taken together, for one month. */
export interface Capacity {
  cost: Exact;
  hours: number;
}

export function capacityOf(people: readonly Collaborator[]): Capacity {
  const active = people.filter((person) => person.active);
  return {
    cost: sum(active.map(monthlyCostOf)),
    hours: totalHours(active.map((person) => person.hoursPerMonth)),
  };
}

export function overheadFor(hours: number, team: Capacity, settings: Settings): Exact {
  return prorate(exact(toCents(settings.serviceOverhead)), hours, team.hours);
}

interface Work {
  hours: number;
  people: Exact;
  extras: Cents;
}

/** Work bears the overhead and an MEI's DAS in proportion to its hours. */
export function serviceSale(work: Work, team: Capacity, settings: Settings): Sale {
  const isMei = settings.serviceTaxMode === "mei";
  const das = isMei ? monthlyDas(settings, settings.serviceMeiActivity) : 0;
  return {
    costs: [
      { kind: "team", cents: work.people },
      { kind: "overhead", cents: overheadFor(work.hours, team, settings) },
      { kind: "extras", cents: exact(work.extras) },
    ],
    feeBands: [NO_FEE],
    taxRate: isMei ? 0 : toBasisPoints(settings.serviceTaxPct),
    das: prorate(exact(das), work.hours, team.hours),
    otherRate: 0,
    fixedCostRate: 0,
  };
}

export function priceService(sale: Sale, settings: Settings): Outcome {
  return priceForMargin(sale, toBasisPoints(settings.serviceMarginPct));
}

/** Whether the tax and the margin reach 100%, whatever the team. */
export function leavesNoPrice(settings: Settings): boolean {
  const noWork = serviceSale({ hours: 0, people: ZERO, extras: 0 }, capacityOf([]), settings);
  return priceService(noWork, settings).problem === "impossible";
}

export interface TeamRate {
  monthlyCost: Cents;
  hours: number;
  costPerHour: Cents;
  rate: Outcome;
}

/** Null when nobody is active. */
export function teamRate(people: readonly Collaborator[], settings: Settings): TeamRate | null {
  const team = capacityOf(people);
  if (team.hours === 0) return null;
  const oneHour = { hours: 1, people: prorate(team.cost, 1, team.hours), extras: 0 };
  const sale = serviceSale(oneHour, team, settings);
  return {
    monthlyCost: roundNearest(team.cost),
    hours: team.hours,
    costPerHour: roundNearest(totalCost(sale)),
    rate: priceService(sale, settings),
  };
}
