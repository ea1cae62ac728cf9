import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useRowStyles } from "../../../components/LinkRow";
import { Tappable } from "../../../components/Tappable";
import { Caption, Text } from "../../../components/Text";
import { Toggle } from "../../../components/Toggle";
import { useTexts } from "../../../i18n";
import { formatHourly } from "../../../i18n/format";
import type { Collaborator } from "../../../model/types";
import { personCost } from "../../../pricing/team";
import { setCollaboratorActive } from "../../../store/edits/services";
import { useActions } from "../../../store/hooks";
import { layout, space } from "../../../theme";

interface CollaboratorRowProps {
  person: Collaborator;
  handle: ReactNode;
}

export function CollaboratorRow({ person, handle }: CollaboratorRowProps): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const { commit } = useActions();
  const { id, name, role, active } = person;
  const tone = active ? "text" : "secondaryText";
  return (
    <View style={[useRowStyles().frame, styles.row]} testID="collaborator-row">
      {handle}
      <Tappable
        onPress={() => navigation.navigate("CollaboratorForm", { id })}
        style={[layout.fill, layout.spread, styles.details]}
      >
        <View style={[layout.grow, layout.shrink]}>
          <Text variant="heading" tone={tone}>
            {name}
          </Text>
          {role !== "" && <Caption>{role}</Caption>}
        </View>
        <Text variant="value" tone={tone}>
          {formatHourly(personCost(person).perHour)}
        </Text>
      </Tappable>
      <Toggle
        label={t.team.isActive(name)}
        value={active}
        onChange={(next) => commit(setCollaboratorActive(id, next))}
        testID="collaborator-switch"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: 0, paddingRight: space.md },
  details: {
    minHeight: 64,
    alignContent: "center",
    paddingVertical: space.md,
    paddingRight: space.md,
  },
});
