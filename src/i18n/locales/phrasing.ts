// What both languages need to build their sentences.
import { MAX_KEY_BYTES, MAX_TOTAL_BYTES } from "../../model/limits";
import { MAX_CENTS } from "../../pricing/units";
import { formatMoney, formatQuantity } from "../format";

export function counted(count: number, one: string, many: string): string {
  return `${formatQuantity(count)} ${count === 1 ? one : many}`;
}

const megabytes = (bytes: number): string => `${formatQuantity(bytes / 1_000_000)} MB`;

export const LIMIT_TEXT = {
  amount: formatMoney(MAX_CENTS),
  keySize: megabytes(MAX_KEY_BYTES),
  totalSize: megabytes(MAX_TOTAL_BYTES),
};
