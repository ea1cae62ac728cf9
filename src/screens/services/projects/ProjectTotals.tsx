import type { ReactNode } from "react";

import { type ProjectControl, useEstimate } from "./projectForm";
import { Band } from "../../../components/Card";
import { ResultBar } from "../../../components/result/ResultBar";
import { Stat, Stats } from "../../../components/result/Stats";
import { Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { teamRate } from "../../../pricing/team";
import { useData } from "../../../store/hooks";

interface ProjectTotalsProps {
  control: ProjectControl;
}

export function ProjectTotals({ control }: ProjectTotalsProps): ReactNode {
  const t = useTexts();
  const team = teamRate(useData("collaborators"), useData("settings"));
  const { quoted, suggested, atAverage } = useEstimate(control) ?? {};
  return (
    <>
      <Stats>
        <Stat label={t.projects.totalCost} value={quoted?.result?.cost} testID="result-totalCost" />
        <Stat label={t.result.taxes} value={quoted?.result?.taxes} testID="result-taxes" />
        <Stat label={t.result.profit} value={quoted?.result?.profit} testID="result-netProfit" />
        {quoted !== suggested && (
          <Stat
            label={t.result.suggestedPrice}
            value={suggested?.result?.price}
            tone="accent"
            testID="result-suggestedPrice"
          />
        )}
      </Stats>
      {atAverage && team && (
        <Band testID="at-average">
          <Text variant="strongCaption">
            {t.projects.atAverage(team.costPerHour, atAverage.cost, atAverage.price)}
          </Text>
        </Band>
      )}
    </>
  );
}

interface ProjectBarProps extends ProjectTotalsProps {
  /** Offered only while there is a price to quote. */
  share: ReactNode;
  save: ReactNode;
  onExplain: () => void;
}

export function ProjectBar({ control, share, save, onExplain }: ProjectBarProps): ReactNode {
  const t = useTexts();
  const { quoted, suggested } = useEstimate(control) ?? {};
  return (
    <ResultBar
      outcome={quoted}
      label={quoted === suggested ? t.result.suggestedPrice : t.projects.agreedPrice}
      prompt={quoted ? t.projects.needsHours : t.result.checkFields}
      actions={
        <>
          {quoted?.result && share}
          {save}
        </>
      }
      onExplain={onExplain}
    />
  );
}
