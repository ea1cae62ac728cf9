import type { Texts } from "../../../i18n";
import { formatFee } from "../../../i18n/format";
import type { Channel } from "../../../model/types";
import { toFeeBand } from "../../../pricing/product";

export function feeSummary({ bands, asOf }: Pick<Channel, "bands" | "asOf">, t: Texts): string {
  const fees =
    bands.length > 1 ? [t.channels.bandCount(bands.length)] : bands.map(toFeeBand).map(formatFee);
  return [...fees, ...(asOf ? [t.channels.asOf(asOf)] : [])].join(" · ");
}
