import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button, ButtonRow } from "../../../components/Button";
import { useTexts } from "../../../i18n";
import type { ProductResultParams } from "../../../navigation/routes";

interface NextStepsProps {
  params: () => ProductResultParams;
}

export function NextSteps({ params }: NextStepsProps): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        grows
        kind="secondary"
        label={t.whatIf.title}
        onPress={() => navigation.navigate("WhatIf", params())}
        testID="what-if"
      />
      <Button
        grows
        kind="secondary"
        label={t.compare.title}
        onPress={() => navigation.navigate("CompareChannels", params())}
        testID="compare-channels"
      />
    </ButtonRow>
  );
}
