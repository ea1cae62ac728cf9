import { aCollaborator, aProject, someSettings } from "../../dev/builders";
import { simplesRate } from "../../src/pricing/brazil/simples";
import { estimateProject } from "../../src/pricing/project";
import { personCost, teamRate } from "../../src/pricing/team";

const first = aCollaborator({ id: "first", salary: 3000 });
const second = aCollaborator({ id: "second", salary: 4500 });
const team = [first, second];
const secondOff = [first, { ...second, active: false }];

describe("the team", () => {
  test("a person costs salary with charges, plus benefits", () => {
    expect(
      personCost({ salary: 3000, chargesPct: 35.78, benefits: 500, hoursPerMonth: 140 }),
    ).toEqual({ monthly: 457340, perHour: 3267 });
  });

  test("the rate counts only active people", () => {
    expect(teamRate(team, someSettings())).toMatchObject({
      monthlyCost: 750000,
      hours: 300,
      costPerHour: 2500,
      rate: { result: { price: 3378 } },
    });
    expect(teamRate(secondOff, someSettings()).costPerHour).toBe(2000);
    expect(teamRate([{ ...first, active: false }], someSettings())).toBeNull();
  });

  test("the rate has the 100% guard", () => {
    expect(teamRate(team, someSettings({ serviceMarginPct: 94 })).rate.problem).toBe("impossible");
  });

  test("in MEI mode the DAS replaces the tax", () => {
    const alone = [aCollaborator({ salary: 4000, hoursPerMonth: 100 })];
    const settings = someSettings({ serviceOverhead: 400, serviceTaxMode: "mei" });
    expect(teamRate(alone, settings).rate.result).toMatchObject({ price: 5608, taxes: 86 });
  });
});

describe("projects", () => {
  const tenHours = (...ids) =>
    aProject({
      extraCosts: 100,
      hours: ids.map((collaboratorId) => ({ collaboratorId, hours: 10 })),
    });

  // prettier-ignore
  test.each([
    ["first person", tenHours("first"), team, {}, [30000, 40541, 2432, 8109], [35000, 47297]],
    ["with overhead", tenHours("first"), team, { serviceOverhead: 1500 }, [35000, 47297, 2838, 9459], [40000, 54054]],
    ["both people", tenHours("first", "second"), team, {}, [60000, 81081, 4865, 16216], undefined],
    ["second person off", tenHours("first", "second"), secondOff, {}, [30000, 40541, 2432, 8109], undefined],
    ["an unknown person", tenHours("first", "gone"), secondOff, {}, [30000, 40541, 2432, 8109], undefined],
    ["as an MEI", tenHours("first"), team, { serviceTaxMode: "mei" }, [30000, 37859, 287, 7572], [35000, 44109]],
  ])("%s", (_, project, people, settings, [cost, price, taxes, profit], average) => {
    const { quoted, atAverage } = estimateProject(project, people, someSettings(settings));
    expect(quoted.result).toMatchObject({ cost, price, taxes, profit });
    expect(atAverage && [atAverage.cost, atAverage.price]).toEqual(average);
  });

  test("an agreed price gives the real margin", () => {
    const { quoted } = estimateProject(
      { ...tenHours("first"), agreedPrice: 350 },
      team,
      someSettings(),
    );
    expect(quoted.result).toMatchObject({
      price: 35000,
      taxes: 2100,
      profit: 2900,
      margin: 83,
      health: "attention",
    });
  });

  test("the cost per hour is not rounded before it is multiplied", () => {
    const person = aCollaborator({ id: "first", salary: 1000, hoursPerMonth: 3 });
    expect(estimateProject(tenHours("first"), [person], someSettings()).quoted.result.cost).toBe(
      343333,
    );
  });

  test("only a known person who is switched off counts as excluded", () => {
    expect(estimateProject(tenHours("second"), secondOff, someSettings()).hasExcluded).toBe(true);
    expect(estimateProject(tenHours("gone"), secondOff, someSettings()).hasExcluded).toBe(false);
  });
});

test.each([
  ["III", 840_941_50, 1176],
  ["I", 480_000_00, 661],
  ["V", 0, 1550],
  ["II", 180_000_00, 450],
  ["IV", 3_600_000_00, 1690],
  ["I", 3_600_000_01, null],
])("Simples annex %s on %d cents", (annex, revenue, rate) => {
  expect(simplesRate(annex, revenue)).toBe(rate);
});
