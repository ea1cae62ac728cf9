import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { createContext, type ReactNode, use, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout, space, themedStyles } from "../../theme";
import { Pinned } from "../Text";
import { AboveKeyboard } from "./AboveKeyboard";
import { FieldTracker, FieldTrackerContext } from "./FieldTracker";
import { Header, type HeaderProps } from "./Header";

/** App-wide notices, which show under the header of whichever screen is in front. */
export const BannerContext = createContext<ReactNode>(null);

function Banner(): ReactNode {
  const banner = use(BannerContext);
  return useIsFocused() && banner;
}

interface ScreenProps extends HeaderProps {
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a list. */
  scrolls?: boolean;
  children: ReactNode;
}

/** Owns the safe area, scrolling and the keyboard for every screen. */
export function Screen({
  footer,
  scrolls = true,
  children,
  title,
  subtitle,
  icon,
  actions,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const [fields] = useState(() => new FieldTracker());
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <AboveKeyboard bottomInset={bottomInset}>
      <Pinned>
        <Header title={title} subtitle={subtitle} icon={icon} actions={actions} />
        <Banner />
      </Pinned>
      <FieldTrackerContext value={fields}>
        {scrolls ? (
          <ScrollView
            ref={(view) => fields.attachScroller(view)}
            onLayout={() => fields.revealFocused()}
            onContentSizeChange={() => fields.revealFocused()}
            // On a phone, a field keeps the focus while the user scrolls away and taps other things.
            onScrollBeginDrag={() => fields.follow(undefined)}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
          >
            <View
              ref={(view) => fields.attachContent(view)}
              collapsable={false}
              style={styles.content}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
      </FieldTrackerContext>
      <Pinned>
        <View style={[footer ? styles.footer : null, { paddingBottom: bottomInset }]}>
          {footer && <View style={styles.footerContent}>{footer}</View>}
        </View>
      </Pinned>
    </AboveKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { padding: space.lg, gap: space.md },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  footerContent: { paddingHorizontal: space.lg, paddingVertical: 10 },
}));
