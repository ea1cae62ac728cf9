import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import type { ProjectControl, ProjectValues } from "./projectForm";
import { Card } from "../../../components/Card";
import { NumberField } from "../../../components/form/fields";
import { Tag } from "../../../components/Tag";
import { Caption, Text } from "../../../components/Text";
import { TextLink } from "../../../components/TextLink";
import { useTexts } from "../../../i18n";
import { formatHourly, formatHours, formatMoney } from "../../../i18n/format";
import { HOURS } from "../../../i18n/numberRules";
import { parseNumber } from "../../../i18n/parseNumber";
import { findById } from "../../../model/lookup";
import type { Collaborator } from "../../../model/types";
import { personLine } from "../../../pricing/project";
import { type Capacity, capacityOf } from "../../../pricing/team";
import { useData, useSetting } from "../../../store/hooks";
import { layout } from "../../../theme";

interface PersonHoursProps {
  control: ProjectControl;
  index: number;
  person: Collaborator;
  team: Capacity;
}

function PersonHours({ control, index, person, team }: PersonHoursProps): ReactNode {
  const t = useTexts();
  const settings = useData("settings");
  const name = `hours.${index}.hours` as const;
  const hours = parseNumber(useWatch({ control, name }), HOURS).value;

  if (person.active) {
    const { perHour, total, multipliesOut } = personLine(person, hours ?? 0, team, settings);
    const line = hours
      ? `${formatHours(hours)} × ${formatMoney(perHour)} ${multipliesOut ? "=" : "≈"} ${formatMoney(total)}`
      : formatHourly(perHour);
    return (
      <NumberField
        control={control}
        name={name}
        rule={HOURS}
        label={person.name}
        labelAt="side"
        narrow
        hint={line}
      />
    );
  }
  if (!hours) return null;
  return (
    <View style={layout.spread}>
      <View style={layout.lead}>
        <Text variant="heading" tone="secondaryText">
          {person.name}
        </Text>
        <Caption>{t.projects.hoursKept(hours)}</Caption>
      </View>
      <Tag label={t.projects.excluded} tint="neutral" />
    </View>
  );
}

interface HoursCardProps {
  control: ProjectControl;
  entries: ProjectValues["hours"];
}

export function HoursCard({ control, entries }: HoursCardProps): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const people = useData("collaborators");
  const hasOverhead = useSetting("serviceOverhead") > 0;
  const team = capacityOf(people);
  return (
    <Card title={t.projects.hoursPerPerson} icon="time-outline">
      {team.hours === 0 && (
        <Text tone="secondaryText">
          {people.length === 0 ? t.projects.noTeam : t.team.nobodyActive}
        </Text>
      )}
      {people.length === 0 && (
        <TextLink
          label={t.collaborator.newTitle}
          icon="chevron-forward"
          onPress={() => navigation.dispatch(StackActions.replace("CollaboratorForm"))}
          testID="collaborator-new"
        />
      )}
      {entries.map(({ collaboratorId }, index) => {
        const person = findById(people, collaboratorId);
        return (
          person && (
            <PersonHours
              key={collaboratorId}
              control={control}
              index={index}
              person={person}
              team={team}
            />
          )
        );
      })}
      {hasOverhead && <Caption>{t.projects.includesOverhead}</Caption>}
    </Card>
  );
}
