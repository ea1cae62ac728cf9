import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTexts } from "../../i18n";
import { layout, radius, size, space, themedStyles } from "../../theme";
import { Icon, type IconName } from "../Icon";
import { IconButton } from "../IconButton";
import { Caption, Text } from "../Text";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen shows its icon where the others have a back button. */
  icon?: IconName;
  actions?: ReactNode;
}

export function Header({ title, subtitle, icon, actions }: HeaderProps): ReactNode {
  const t = useTexts();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + space.md }]}>
      {icon ? (
        <View style={styles.tile}>
          <Icon name={icon} size={22} />
        </View>
      ) : (
        <IconButton
          icon="chevron-back"
          label={t.common.back}
          onPress={navigation.goBack}
          testID="back"
        />
      )}
      <View style={layout.fill}>
        <Text variant="title" role="heading" aria-level={1}>
          {title}
        </Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </View>
      <View style={layout.row}>{actions}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  tile: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.tile,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentSoft,
  },
}));
