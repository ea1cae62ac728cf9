import { type ReactNode, useState } from "react";

import { HoursCard } from "./HoursCard";
import {
  projectFormSchema,
  projectInputsSchema,
  projectToStore,
  projectValues,
} from "./projectForm";
import { ProjectBar, ProjectTotals } from "./ProjectTotals";
import { Card } from "../../../components/Card";
import { NumberField, TextField } from "../../../components/form/fields";
import { useEditor } from "../../../components/form/useEditor";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/screen/Screen";
import { useTexts } from "../../../i18n";
import { MONEY } from "../../../i18n/numberRules";
import type { ScreenProps } from "../../../navigation/routes";
import { estimateProject } from "../../../pricing/project";
import { deleteProject, saveProject } from "../../../store/edits/services";
import { useActions, useData } from "../../../store/hooks";
import { RecordActions, SaveButton } from "../../common/RecordActions";
import { useDeletion } from "../../common/useDeletion";
import { useOpenedRecord } from "../../common/useOpenedRecord";

export function ProjectFormScreen({ route, navigation }: ScreenProps<"ProjectForm">): ReactNode {
  const t = useTexts();
  const texts = t.projects;
  const { commit } = useActions();
  const askToDelete = useDeletion();
  const people = useData("collaborators");
  const settings = useData("settings");
  const { id, source, isSaved } = useOpenedRecord(route.params, (data) => data.projects);
  const [defaultValues] = useState(() => projectValues(source, people));
  const { control, getValues, whenValid, save, finish, exitGuard } = useEditor({
    schema: () => projectFormSchema,
    defaultValues,
    onSave: (project) => commit(saveProject({ ...projectToStore(project), id })),
  });

  function explain(): void {
    navigation.navigate("ServiceDetail", {
      name: getValues("name").trim(),
      project: projectInputsSchema.parse(getValues()),
    });
  }

  function shareQuote(): void {
    whenValid((project) => {
      const { hours, quoted } = estimateProject(project, people, settings);
      if (!quoted.result) return;
      navigation.navigate("ShareText", {
        kind: "quote",
        text: t.quote.text(project.name, hours, quoted.result.price),
      });
    });
  }

  const actions = isSaved && (
    <RecordActions
      onDuplicate={() => navigation.replace("ProjectForm", { id, asCopy: true })}
      onDelete={() =>
        askToDelete({ name: defaultValues.name, edit: deleteProject(id), onDeleted: finish })
      }
    />
  );
  const share = (
    <IconButton
      icon="share-social-outline"
      label={t.quote.send}
      onPress={shareQuote}
      testID="quote"
    />
  );

  return (
    <Screen
      title={isSaved ? texts.editTitle : texts.newTitle}
      actions={actions}
      footer={
        <ProjectBar
          control={control}
          share={share}
          save={<SaveButton onPress={save} />}
          onExplain={explain}
        />
      }
    >
      {exitGuard}
      <TextField
        control={control}
        name="name"
        label={t.common.name}
        placeholder={texts.namePlaceholder}
        autoFocus={!source}
      />
      <HoursCard control={control} entries={defaultValues.hours} />
      <NumberField
        control={control}
        name="extraCosts"
        rule={MONEY}
        label={texts.extraCosts}
        hint={t.lines.extras.meaning}
      />
      <Card testID="results">
        <ProjectTotals control={control} />
      </Card>
      <NumberField
        control={control}
        name="agreedPrice"
        rule={MONEY}
        label={texts.agreedPrice}
        hint={texts.agreedPriceHint}
        placeholder={t.common.optional}
      />
    </Screen>
  );
}
