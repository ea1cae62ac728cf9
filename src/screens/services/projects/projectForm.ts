import { type Control, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { nameText, numberText } from "../../../components/form/schema";
import { fieldText } from "../../../i18n/format";
import { HOURS, MONEY } from "../../../i18n/numberRules";
import { inTeamOrder } from "../../../model/records";
import type { Collaborator, Project, ProjectInputs } from "../../../model/types";
import { estimateProject, type ProjectEstimate } from "../../../pricing/project";
import { useData } from "../../../store/hooks";

export const projectInputsSchema = z.object({
  hours: z.array(z.object({ collaboratorId: z.string(), hours: numberText(HOURS) })),
  extraCosts: numberText(MONEY),
  agreedPrice: numberText(MONEY),
});

export const projectFormSchema = z.object({ name: nameText, ...projectInputsSchema.shape });

export type ProjectValues = z.input<typeof projectFormSchema>;
type ProjectOutput = z.output<typeof projectFormSchema>;
export type ProjectControl = Control<ProjectValues, unknown, ProjectOutput>;

/** One entry per person, and one for any other id in the project, so that no stored hours are lost. */
export function projectValues(
  project: Project | undefined,
  people: readonly Collaborator[],
): ProjectValues {
  const stored = new Map(project?.hours.map((entry) => [entry.collaboratorId, entry.hours]));
  const ids = new Set([...inTeamOrder(people).map((person) => person.id), ...stored.keys()]);
  return {
    name: project?.name ?? "",
    hours: [...ids].map((collaboratorId) => ({
      collaboratorId,
      hours: fieldText(stored.get(collaboratorId), HOURS),
    })),
    extraCosts: fieldText(project?.extraCosts, MONEY),
    agreedPrice: fieldText(project?.agreedPrice, MONEY),
  };
}

export function projectToStore({
  hours,
  agreedPrice,
  ...rest
}: ProjectOutput): ProjectInputs & { name: string } {
  return {
    ...rest,
    hours: hours.filter((entry) => entry.hours > 0),
    agreedPrice: agreedPrice || undefined,
  };
}

/** The live estimate, or undefined while a field is refused. */
export function useEstimate(control: ProjectControl): ProjectEstimate | undefined {
  const people = useData("collaborators");
  const settings = useData("settings");
  const project = projectInputsSchema.safeParse(useWatch({ control })).data;
  return project && estimateProject(project, people, settings);
}
