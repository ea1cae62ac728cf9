import type { ReactNode } from "react";
import { View } from "react-native";

import { CollaboratorRow } from "./CollaboratorRow";
import { TeamSummary } from "./TeamSummary";
import { Chip } from "../../../components/Choices";
import { Collection } from "../../../components/list/Collection";
import { DragList } from "../../../components/list/DragList";
import { Screen } from "../../../components/screen/Screen";
import { Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { inTeamOrder } from "../../../model/records";
import type { ScreenProps } from "../../../navigation/routes";
import { reorderCollaborators } from "../../../store/edits/services";
import { useActions, useData } from "../../../store/hooks";
import { layout } from "../../../theme";

function TeamList(): ReactNode {
  const t = useTexts();
  const { commit } = useActions();
  const people = inTeamOrder(useData("collaborators"));
  const header = (
    <View style={layout.stack}>
      <TeamSummary />
      <Text variant="title" role="heading" aria-level={2}>
        {t.team.title}
      </Text>
    </View>
  );
  return (
    <DragList
      items={people}
      header={header}
      renderRow={(person, handle) => <CollaboratorRow person={person} handle={handle} />}
      onReorder={(ids) => commit(reorderCollaborators(ids))}
    />
  );
}

export function TeamScreen({ navigation }: ScreenProps<"Team">): ReactNode {
  const t = useTexts();
  const people = useData("collaborators");
  const isEmpty = people.length === 0;
  const active = people.filter((person) => person.active).length;
  return (
    <Screen
      icon="people"
      title={t.tabs.services}
      subtitle={isEmpty ? t.team.title : t.team.activeCount(active, people.length)}
      actions={
        <Chip
          icon="briefcase-outline"
          label={t.projects.title}
          onPress={() => navigation.navigate("Projects")}
          testID="projects-open"
        />
      }
      scrolls={false}
    >
      <Collection
        isEmpty={isEmpty}
        empty={{ icon: "people-outline", ...t.team.empty }}
        add={{
          label: t.collaborator.newTitle,
          onPress: () => navigation.navigate("CollaboratorForm"),
          testID: "collaborator-new",
        }}
      >
        <TeamList />
      </Collection>
    </Screen>
  );
}
