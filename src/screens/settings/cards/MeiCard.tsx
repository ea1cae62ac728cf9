import type { ReactNode } from "react";

import { InstantNumber } from "./SettingNumber";
import { Card } from "../../../components/Card";
import { Caption } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { REQUIRED_MONEY } from "../../../i18n/numberRules";
import { MEI_ACTIVITIES, MEI_DAS, type MeiActivity } from "../../../pricing/brazil/mei";
import { monthlyDas } from "../../../pricing/business";
import { toCents, toReais } from "../../../pricing/units";
import { setMonthlyDas } from "../../../store/edits/settings";
import { useActions, useAppState } from "../../../store/hooks";

function DasField({ activity }: { activity: MeiActivity }): ReactNode {
  const t = useTexts();
  const { commit } = useActions();
  const das = useAppState((state) => monthlyDas(state.data.settings, activity));
  const bundled = toCents(MEI_DAS.amounts[activity]);
  return (
    <InstantNumber
      rule={REQUIRED_MONEY}
      label={t.mei[activity]}
      labelAt="side"
      hint={das === bundled ? undefined : t.mei.bundledAmount(MEI_DAS.year, bundled)}
      value={toReais(das)}
      onChange={(amount) => commit(setMonthlyDas(activity, amount))}
      testID={`field-das-${activity}`}
    />
  );
}

export function MeiCard(): ReactNode {
  const t = useTexts();
  return (
    <Card title={t.mei.table} icon="receipt-outline">
      {MEI_ACTIVITIES.map((activity) => (
        <DasField key={activity} activity={activity} />
      ))}
      <Caption>{t.mei.tableNote(MEI_DAS.year)}</Caption>
    </Card>
  );
}
