import type { ReactNode } from "react";

import { ResultDetail } from "../../components/result/ResultDetail";
import { Screen } from "../../components/screen/Screen";
import { useTexts } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { estimateProject } from "../../pricing/project";
import { teamRate } from "../../pricing/team";
import { useData } from "../../store/hooks";

/** Explains a project's price or, with no project, the team's hourly rate. */
export function ServiceDetailScreen({
  route: { params },
}: ScreenProps<"ServiceDetail">): ReactNode {
  const t = useTexts();
  const people = useData("collaborators");
  const settings = useData("settings");
  const outcome = params
    ? estimateProject(params.project, people, settings).quoted
    : teamRate(people, settings)?.rate;
  return (
    <Screen title={t.detail.title} subtitle={params ? params.name : t.team.oneHour}>
      <ResultDetail label={params ? t.projects.price : t.team.rate} outcome={outcome} />
    </Screen>
  );
}
