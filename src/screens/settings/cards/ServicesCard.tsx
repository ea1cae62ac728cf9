import type { ReactNode } from "react";

import { SettingChoice } from "./SettingChoice";
import { SettingNumber } from "./SettingNumber";
import { Card } from "../../../components/Card";
import { FieldError } from "../../../components/form/FieldError";
import { FieldRow } from "../../../components/form/FieldRow";
import { Caption } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { MONEY, RATE } from "../../../i18n/numberRules";
import { TAX_MODES } from "../../../model/choices";
import { MEI_ACTIVITIES } from "../../../pricing/brazil/mei";
import { leavesNoPrice } from "../../../pricing/team";
import { changeSettings } from "../../../store/edits/settings";
import { useActions, useAppState, useSetting } from "../../../store/hooks";
import { FindRateLink } from "../../common/FindRateLink";

export function ServicesCard(): ReactNode {
  const t = useTexts();
  const { commit } = useActions();
  const isMei = useSetting("serviceTaxMode") === "mei";
  const impossible = useAppState((state) => leavesNoPrice(state.data.settings));
  const findRate = (
    <FindRateLink
      annex="III"
      onFound={(serviceTaxPct) => commit(changeSettings({ serviceTaxPct }))}
    />
  );
  return (
    <Card title={t.tabs.services} icon="people-outline" action={!isMei && findRate}>
      <SettingNumber
        name="serviceOverhead"
        rule={MONEY}
        label={t.settings.overhead}
        hint={t.settings.overheadHint}
      />
      <SettingChoice
        name="serviceTaxMode"
        label={t.settings.serviceTax}
        showLabel
        options={TAX_MODES}
        labelOf={(mode) => t.taxModes[mode]}
      />
      {isMei && (
        <>
          <SettingChoice
            name="serviceMeiActivity"
            look="chip"
            label={t.mei.activity}
            options={MEI_ACTIVITIES}
            labelOf={(activity) => t.mei[activity]}
          />
          <Caption>{t.mei.spreadOverHours}</Caption>
        </>
      )}
      <FieldRow>
        <SettingNumber
          name="serviceMarginPct"
          rule={RATE}
          label={t.productFields.targetMarginPct}
        />
        {!isMei && (
          <SettingNumber name="serviceTaxPct" rule={RATE} label={t.productFields.taxPct} />
        )}
      </FieldRow>
      <FieldError message={impossible ? t.result.impossible : undefined} />
    </Card>
  );
}
