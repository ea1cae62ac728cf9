import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { Collection } from "../../../components/list/Collection";
import { DeletableRow } from "../../../components/list/DeletableRow";
import { ItemList } from "../../../components/list/ItemList";
import { PriceSummary } from "../../../components/result/PriceSummary";
import { Screen } from "../../../components/screen/Screen";
import { Tag } from "../../../components/Tag";
import { useTexts } from "../../../i18n";
import { formatHours } from "../../../i18n/format";
import { newestFirst } from "../../../model/records";
import type { Project } from "../../../model/types";
import type { ScreenProps } from "../../../navigation/routes";
import { estimateProject } from "../../../pricing/project";
import { deleteProject } from "../../../store/edits/services";
import { useData } from "../../../store/hooks";
import { useDeletion } from "../../common/useDeletion";

function ProjectRow({ project }: { project: Project }): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const askToDelete = useDeletion();
  const { id, name, agreedPrice } = project;
  const { hours, quoted, hasExcluded } = estimateProject(
    project,
    useData("collaborators"),
    useData("settings"),
  );
  return (
    <DeletableRow
      onPress={() => navigation.navigate("ProjectForm", { id })}
      onDelete={() => askToDelete({ name, edit: deleteProject(id) })}
      testID="project-row"
    >
      <PriceSummary
        name={name}
        detail={`${formatHours(hours)} · ${agreedPrice ? t.projects.agreedPrice : t.result.suggestedPrice}`}
        result={quoted.result}
        note={
          hasExcluded && (
            <Tag label={t.projects.excluded} icon="person-remove-outline" tint="neutral" />
          )
        }
      />
    </DeletableRow>
  );
}

export function ProjectListScreen({ navigation }: ScreenProps<"Projects">): ReactNode {
  const t = useTexts();
  const projects = newestFirst(useData("projects"));
  const isEmpty = projects.length === 0;
  return (
    <Screen
      title={t.projects.title}
      subtitle={isEmpty ? undefined : t.counts.projects(projects.length)}
      scrolls={false}
    >
      <Collection
        isEmpty={isEmpty}
        empty={{ icon: "briefcase-outline", ...t.projects.empty }}
        add={{
          label: t.projects.newTitle,
          onPress: () => navigation.navigate("ProjectForm"),
          testID: "project-new",
        }}
      >
        <GestureHandlerRootView>
          <ItemList data={projects} renderItem={({ item }) => <ProjectRow project={item} />} />
        </GestureHandlerRootView>
      </Collection>
    </Screen>
  );
}
