import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { TextLink } from "../../components/TextLink";
import { useTexts } from "../../i18n";
import { useReply } from "../../navigation/reply";
import type { SimplesAnnex } from "../../pricing/brazil/simples";

interface FindRateLinkProps {
  /** The annex that the finder starts on. */
  annex: SimplesAnnex;
  onFound: (percent: number) => void;
}

export function FindRateLink({ annex, onFound }: FindRateLinkProps): ReactNode {
  const t = useTexts();
  const navigation = useNavigation();
  const replyTo = useReply(onFound);
  return (
    <TextLink
      label={t.rateFinder.title}
      onPress={() => navigation.navigate("RateFinder", { annex, replyTo })}
      testID="find-rate"
    />
  );
}
