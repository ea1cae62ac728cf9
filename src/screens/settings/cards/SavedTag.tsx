import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Tag } from "../../../components/Tag";
import { useAnnouncement } from "../../../device/useAnnouncement";
import { useTexts } from "../../../i18n";
import { useAppStore } from "../../../store/hooks";

const SHOWN_FOR_MS = 2000;

/** Shows briefly once a change has reached storage. */
export function SavedTag(): ReactNode {
  const t = useTexts();
  const store = useAppStore();
  const [shown, setShown] = useState(false);
  useAnnouncement(shown ? t.settings.saved : undefined);

  useFocusEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const unsubscribe = store.subscribe(({ status }, previous) => {
      if (status.hasPending === previous.status.hasPending) return;
      clearTimeout(timer);
      setShown(!status.hasPending);
      timer = setTimeout(() => setShown(false), SHOWN_FOR_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      setShown(false);
    };
  });

  return (
    <View collapsable={false} aria-live="polite">
      {shown && <Tag label={t.settings.saved} icon="checkmark" tint="healthy" testID="saved" />}
    </View>
  );
}
