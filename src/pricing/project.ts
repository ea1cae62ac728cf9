import type { Breakdown } from "./breakdown";
import { add, type Exact, roundNearest, sum } from "./exact";
import type { Sale } from "./sale";
import { marginAtPrice, type Outcome } from "./solver";
import {
  type Capacity,
  capacityOf,
  monthlyCostOf,
  overheadFor,
  priceService,
  prorate,
  serviceSale,
  totalHours,
} from "./team";
import { type Cents, toCents, toHundredths } from "./units";
import { findById } from "../model/lookup";
import type { Collaborator, ProjectInputs, Settings } from "../model/types";

export interface ProjectEstimate {
  /** Of active people only. */
  hours: number;
  hasExcluded: boolean;
  suggested: Outcome;
  /** At the agreed price where there is one, otherwise the suggestion. */
  quoted: Outcome;
  /** The suggestion at the team's average cost per hour, where that differs. */
  atAverage: Breakdown | undefined;
}

function payFor(hours: number, person: Collaborator): Exact {
  return prorate(monthlyCostOf(person), hours, person.hoursPerMonth);
}

export function estimateProject(
  project: ProjectInputs,
  people: readonly Collaborator[],
  settings: Settings,
): ProjectEstimate {
  const team = capacityOf(people);
  const assigned = project.hours.flatMap(({ collaboratorId, hours }) => {
    const person = findById(people, collaboratorId);
    return person && hours > 0 ? [{ person, hours }] : [];
  });
  const counted = assigned.filter(({ person }) => person.active);
  const hours = totalHours(counted.map((entry) => entry.hours));
  const saleWith = (pay: Exact): Sale =>
    serviceSale({ hours, people: pay, extras: toCents(project.extraCosts) }, team, settings);

  const sale = saleWith(sum(counted.map((entry) => payFor(entry.hours, entry.person))));
  const suggested = priceService(sale, settings);
  const average = priceService(saleWith(prorate(team.cost, hours, team.hours)), settings).result;
  const differs =
    average?.cost !== suggested.result?.cost || average?.price !== suggested.result?.price;
  return {
    hours,
    hasExcluded: counted.length < assigned.length,
    suggested,
    quoted: project.agreedPrice ? marginAtPrice(sale, toCents(project.agreedPrice)) : suggested,
    atAverage: differs ? average : undefined,
  };
}

export interface PersonLine {
  /** With the person's share of the overhead. */
  perHour: Cents;
  total: Cents;
  /** Whether the rounded cost per hour times the hours gives the total. */
  multipliesOut: boolean;
}

export function personLine(
  person: Collaborator,
  hours: number,
  team: Capacity,
  settings: Settings,
): PersonLine {
  const costFor = (time: number): Cents =>
    roundNearest(add(payFor(time, person), overheadFor(time, team, settings)));
  const perHour = costFor(1);
  const total = costFor(hours);
  return { perHour, total, multipliesOut: perHour * toHundredths(hours) === total * 100 };
}
