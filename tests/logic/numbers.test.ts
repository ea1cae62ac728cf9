import * as fc from "fast-check";

import {
  fieldText,
  formatAmount,
  formatHours,
  formatMarkup,
  formatMoney,
  formatRate,
  formatShare,
  tidyNumber,
} from "../../src/i18n/format";
import { COUNT, HOURS, HOURS_PER_MONTH, MONEY, QUANTITY, RATE } from "../../src/i18n/numberRules";
import { parseNumber } from "../../src/i18n/parseNumber";

fc.configureGlobal({ seed: 20270107, numRuns: 3000 });

const RULES = {
  money: MONEY,
  rate: RATE,
  quantity: QUANTITY,
  count: COUNT,
  hours: HOURS_PER_MONTH,
};

test.each([
  [
    "money",
    [
      "12,5",
      "12.5",
      "12,50",
      " 12,50\t\n",
      "\uFEFF12,50",
      "\u202A12,50\u202C",
      "+12,5",
      "12,50 reais",
    ],
    12.5,
  ],
  ["money", ["1.234", "1234", "1 234", "1.234,"], 1234],
  [
    "money",
    [
      "1.234,56",
      "1 234,56",
      "1,234.56",
      "R$ 1.234,56",
      "r$1234,56",
      "R$\u00A01\u202F234,56",
      "1\u2009234,56",
    ],
    1234.56,
  ],
  ["money", [",5", ".5", "00,50"], 0.5],
  ["money", ["12,", "12."], 12],
  ["money", ["", " ", ","], 0],
  ["money", ["9.999.999,99"], 9_999_999.99],
  ["rate", ["10%", "10 %", "10,0"], 10],
  ["rate", ["4,99", "4.99%"], 4.99],
  ["quantity", ["0.250", "0,25"], 0.25],
  ["quantity", ["1,250", "1.25"], 1.25],
  ["quantity", ["1250", "1.250,0"], 1250],
  ["count", ["1.000", "1000", "1000,00"], 1000],
  ["hours", ["7,5", "7.5 h", "7,5 horas"], 7.5],
])("%s: %j is %d", (kind, texts, value) => {
  for (const text of texts)
    expect([text, parseNumber(text, RULES[kind])]).toEqual([text, { value }]);
});

test.each([
  ["money", ["1,234", "0.500", "1.234,567"], "tooManyDecimals"],
  ["money", ["-5", "−5", "-R$ 5,00", "R$ -5"], "negative"],
  [
    "money",
    [
      "1e3",
      "12abc",
      "1,2,3",
      "10%",
      "R$",
      "R$ ,",
      "+.",
      "1.23.456",
      "12 34",
      "Infinity",
      "0x10",
      "US$ 5",
      "5\n100",
    ],
    "notANumber",
  ],
  ["money", ["10.000.000", "9".repeat(400)], "outOfRange"],
  ["rate", ["100,01"], "outOfRange"],
  ["rate", ["4.999"], "tooManyDecimals"],
  ["quantity", ["1.250"], "ambiguous"],
  ["quantity", ["0", "0,000"], "zero"],
  ["count", ["1,5", "1,000"], "tooManyDecimals"],
  ["count", [""], "required"],
  ["hours", ["0", "401"], "outOfRange"],
])("%s: %j is refused as %s", (kind, texts, problem) => {
  for (const text of texts)
    expect([text, parseNumber(text, RULES[kind])]).toEqual([text, { problem }]);
});

test("read-only figures are grouped, and a field's text is not", () => {
  expect(formatMoney(123450)).toBe("R$\u00A01.234,50");
  expect(formatMoney(-120)).toBe("−R$\u00A01,20");
  expect(formatMoney(-0)).toBe("R$\u00A00,00");
  expect([formatShare(-17), formatShare(-0), formatRate(499), formatRate(600)]).toEqual([
    "−1,7%",
    "0,0%",
    "4,99%",
    "6,0%",
  ]);
  expect([formatMarkup(156), formatMarkup(null)]).toEqual(["1,56×", "—"]);
  expect([tidyNumber(1234.5, MONEY), tidyNumber(1250, QUANTITY), fieldText(0, MONEY)]).toEqual([
    "1234,50",
    "1250",
    "",
  ]);
});

test.each([
  ["amounts", MONEY, 999_999_999, 100, [formatMoney, formatAmount]],
  ["rates", RATE, 10_000, 100, [formatRate]],
  ["hours", HOURS, 9_999_900, 100, [(hundredths) => formatHours(hundredths / 100)]],
  ["quantities", QUANTITY, 2_000_000_000, 1000, []],
])("the parser reads all the %s that the formatter writes", (_, rule, max, one, formats) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max }), (scaled) => {
      const value = scaled / one;
      for (const text of [fieldText(value, rule), ...formats.map((format) => format(scaled))]) {
        expect(parseNumber(text, rule)).toEqual({ value });
      }
    }),
  );
});

test("any text gives a value in range or a named problem", () => {
  const nearlyNumeric = fc.string({ unit: fc.constantFrom(..."0123456789.,.,  R$%-+e") });
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: "binary" }), nearlyNumeric),
      fc.constantFrom(...Object.values(RULES)),
      (text, rule) => {
        const { value, problem } = parseNumber(text, rule);
        expect(typeof problem === "string" || (value >= rule.min && value <= rule.max)).toBe(true);
      },
    ),
  );
});
