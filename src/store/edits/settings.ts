import { type Edit, withItem } from "./edit";
import type { Channel, Material, Settings } from "../../model/types";
import type { MeiActivity } from "../../pricing/brazil/mei";

function reviseSettings(revise: (settings: Settings) => Partial<Settings>): Edit {
  return (data) => ({ ...data, settings: { ...data.settings, ...revise(data.settings) } });
}

export function changeSettings(changes: Partial<Settings>): Edit {
  return reviseSettings(() => changes);
}

export function setMonthlyDas(activity: MeiActivity, monthlyDas: number): Edit {
  return reviseSettings(({ meiTable }) => ({
    meiTable: [...meiTable.filter((row) => row.activity !== activity), { activity, monthlyDas }],
  }));
}

export function saveChannel(channel: Channel): Edit {
  return reviseSettings(({ channels }) => ({ channels: withItem(channels, channel) }));
}

export function saveMaterial(material: Material): Edit {
  return reviseSettings(({ materials }) => ({ materials: withItem(materials, material) }));
}

/** An archived item leaves the pickers and still prices its products. */
export function retire(
  list: "channels" | "materials",
  id: string,
  how: "archive" | "remove",
): Edit {
  return reviseSettings((settings) => ({
    [list]: settings[list].flatMap((item) => {
      if (item.id !== id) return [item];
      return how === "archive" ? [{ ...item, archived: true }] : [];
    }),
  }));
}
