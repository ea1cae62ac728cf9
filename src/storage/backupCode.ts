import { fromByteArray, toByteArray } from "base64-js";
import { gzip, Inflate } from "pako";

import { isFields } from "./applyChange";
import { fitsStorage } from "./checkLimits";
import { salvageValue } from "./salvage";
import { INVISIBLE_MARKS } from "../i18n/parseNumber";
import { SCHEMA_VERSION } from "../model/defaults";
import { MAX_KEY_BYTES, MAX_TOTAL_BYTES } from "../model/limits";
import type { AppData, DataKey } from "../model/types";

export interface Backup {
  code: string;
  createdAt: string;
  data: AppData;
}

export type BackupProblem = "foreign" | "cut" | "altered" | "newer" | "oversized" | "several";

export type BackupReading =
  { backup: Backup; problem?: undefined } | { backup?: undefined; problem: BackupProblem };

// Plain base64 has none of the characters that messengers read as formatting (_ * ~).
const START = "MARGEMVIVA";
const END = ":FIM";
const OPENING = /MARGEMVIVA(\d+):/g;
const MAX_INFLATED_BYTES = MAX_TOTAL_BYTES + 1000;

class Refused extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem);
  }
}

export function createBackup(data: AppData, createdAt: string): Backup {
  const packed = gzip(JSON.stringify({ createdAt, ...data }));
  return { code: `${START}${SCHEMA_VERSION}:${fromByteArray(packed)}${END}`, createdAt, data };
}

function findCode(pasted: string): { code: string; payload: string } {
  // ">" is how mail quotes a line.
  const text = pasted.replace(/[\s>]+/g, "").replace(INVISIBLE_MARKS, "");
  const found = [...text.matchAll(OPENING)].map((opening) => {
    const end = text.indexOf(END, opening.index);
    if (Number(opening[1]) > SCHEMA_VERSION) throw new Refused("newer");
    if (Number(opening[1]) < 1) throw new Refused("altered");
    if (end < 0) throw new Refused("cut");
    return {
      code: text.slice(opening.index, end + END.length),
      payload: text.slice(opening.index + opening[0].length, end),
    };
  });
  const [first] = found;
  if (!first) throw new Refused(text.includes(END) ? "cut" : "foreign");
  if (found.some(({ code }) => code !== first.code)) throw new Refused("several");
  if (first.code.length > MAX_KEY_BYTES) throw new Refused("oversized");
  return first;
}

/** Stops as soon as the text outgrows what the app can store. gzip's CRC catches any alteration. */
function unpack(payload: string): string {
  const inflater = new Inflate();
  const collect = inflater.onData.bind(inflater);
  let size = 0;
  inflater.onData = (chunk): void => {
    size += chunk.length;
    if (size > MAX_INFLATED_BYTES) throw new Refused("oversized");
    collect(chunk);
  };
  if (!inflater.push(toByteArray(payload), true)) throw new Refused("altered");
  return new TextDecoder().decode(inflater.result);
}

function contentsOf(json: unknown): Omit<Backup, "code"> {
  if (!isFields(json) || typeof json.createdAt !== "string") throw new Refused("altered");
  const whole = <Key extends DataKey>(key: Key): AppData[Key] => {
    const { value, damage } = salvageValue(key, json[key]);
    if (damage) throw new Refused("altered");
    return value;
  };
  const { schemaVersion } = salvageValue("settings", json.settings).value;
  if (schemaVersion > SCHEMA_VERSION) throw new Refused("newer");
  const data = {
    settings: whole("settings"),
    productCalcs: whole("productCalcs"),
    collaborators: whole("collaborators"),
    projects: whole("projects"),
  };
  if (!fitsStorage(data)) throw new Refused("oversized");
  return { createdAt: json.createdAt, data };
}

/** Finds the code in pasted text and checks all of it, or names why it cannot be restored. */
export function readBackup(pasted: string): BackupReading {
  try {
    const { code, payload } = findCode(pasted);
    return { backup: { code, ...contentsOf(JSON.parse(unpack(payload))) } };
  } catch (error) {
    return { problem: error instanceof Refused ? error.problem : "altered" };
  }
}
