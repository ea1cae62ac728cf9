import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTexts } from "../../i18n";
import { type Health, HEALTH_LEVELS } from "../../pricing/health";
import { layout, radius, space } from "../../theme";
import { scaledWidth } from "../../theme/tokens/typography";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { useTintStyles } from "../Tag";
import { Text } from "../Text";
import { HEALTH_ICONS } from "./HealthBadge";

interface HealthBandsProps {
  current?: Health;
}

export function HealthBands({ current }: HealthBandsProps): ReactNode {
  const t = useTexts();
  const tints = useTintStyles();
  return (
    <Card title={t.bands.title} icon="pulse-outline">
      <View style={styles.bands}>
        {HEALTH_LEVELS.map((health) => (
          <View
            key={health}
            accessible
            style={[styles.band, tints[health], health !== current && styles.other]}
            testID={`band-${health}`}
          >
            <Icon name={HEALTH_ICONS[health]} size={16} tone={health} />
            <View style={layout.fill}>
              <Text variant="strongCaption" tone={health}>
                {t.health[health]}
              </Text>
              <Text variant="caption" tone={health}>
                {t.bands[health]}
              </Text>
              {health === current && (
                <Text variant="strongCaption" tone={health}>
                  {t.bands.current}
                </Text>
              )}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bands: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  band: {
    flexGrow: 1,
    flexBasis: scaledWidth(120),
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: space.sm,
    borderWidth: 2,
    borderRadius: radius.tile,
  },
  other: { borderColor: "transparent" },
});
