import type { ReactNode } from "react";

import { Accordion } from "../../components/Accordion";
import { Screen } from "../../components/screen/Screen";
import { Text } from "../../components/Text";
import { useTexts } from "../../i18n";

const TOPICS = [
  ["margin", "analytics-outline"],
  ["mei", "receipt-outline"],
  ["hours", "time-outline"],
  ["savedPrice", "pricetag-outline"],
  ["privacy", "lock-closed-outline"],
] as const;

export function HelpScreen(): ReactNode {
  const { help } = useTexts();
  return (
    <Screen title={help.title}>
      {TOPICS.map(([topic, icon]) => (
        <Accordion key={topic} title={help[topic].title} icon={icon} testID={`help-${topic}`}>
          {help[topic].paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Accordion>
      ))}
    </Screen>
  );
}
