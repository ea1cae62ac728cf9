import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Band, Card, Divider } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { PriceHeadline } from "../../../components/result/ResultDetail";
import { Stat, Stats } from "../../../components/result/Stats";
import { Tappable } from "../../../components/Tappable";
import { Text } from "../../../components/Text";
import { TextLink } from "../../../components/TextLink";
import { useTexts } from "../../../i18n";
import { formatHours, formatMoney, formatRate } from "../../../i18n/format";
import { monthlyDas } from "../../../pricing/business";
import { teamRate } from "../../../pricing/team";
import { toBasisPoints, toCents } from "../../../pricing/units";
import { useData } from "../../../store/hooks";
import { layout, space } from "../../../theme";

function Terms(): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const settings = useData("settings");
  const terms = [
    [t.result.margin, formatRate(toBasisPoints(settings.serviceMarginPct))],
    settings.serviceTaxMode === "mei"
      ? [t.team.das, formatMoney(monthlyDas(settings, settings.serviceMeiActivity))]
      : [t.productFields.taxPct, formatRate(toBasisPoints(settings.serviceTaxPct))],
    [t.team.overhead, formatMoney(toCents(settings.serviceOverhead))],
  ];
  return (
    <Tappable
      accessibilityHint={t.team.editTerms}
      onPress={() => navigation.navigate("ServiceSettings")}
      testID="service-terms"
    >
      <Band>
        <View style={layout.row}>
          <Text variant="strongCaption" style={layout.fill}>
            {terms.map((term) => term.join("\u00A0")).join(" · ")}
          </Text>
          <Icon name="create-outline" />
        </View>
      </Band>
    </Tappable>
  );
}

export function TeamSummary(): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const team = teamRate(useData("collaborators"), useData("settings"));
  return (
    <Card hero testID="team-summary">
      <PriceHeadline
        label={t.team.rate}
        outcome={team?.rate}
        prompt={team ? t.team.needsCost : t.team.nobodyActive}
        testID="result-rate"
      />
      {team && (
        <>
          <Divider />
          <Stats>
            <Stat label={t.team.monthlyCost} value={team.monthlyCost} testID="result-monthlyCost" />
            <Stat label={t.team.hours} value={formatHours(team.hours)} />
            <Stat label={t.team.costPerHour} value={team.costPerHour} testID="result-costPerHour" />
          </Stats>
        </>
      )}
      <Terms />
      {team?.rate.result && (
        <View style={styles.explain}>
          <TextLink
            label={t.result.explain}
            icon="chevron-forward"
            onPress={() => navigation.navigate("ServiceDetail")}
            testID="explain"
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ explain: { alignSelf: "flex-end", marginVertical: -space.md } });
