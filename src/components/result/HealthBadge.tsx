import type { ReactNode } from "react";

import { useTexts } from "../../i18n";
import type { Health } from "../../pricing/health";
import type { IconName } from "../Icon";
import { Tag } from "../Tag";

export const HEALTH_ICONS: Record<Health, IconName> = {
  risk: "trending-down",
  attention: "alert-circle",
  healthy: "checkmark-circle",
  optimal: "star",
};

interface HealthBadgeProps {
  health: Health;
  testID?: string;
}

export function HealthBadge({ health, testID }: HealthBadgeProps): ReactNode {
  return (
    <Tag
      label={useTexts().health[health]}
      tint={health}
      icon={HEALTH_ICONS[health]}
      testID={testID}
    />
  );
}
