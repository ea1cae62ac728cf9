import type { ReactNode } from "react";

import { Choices, type ChoicesProps } from "../../../components/Choices";
import type { Settings } from "../../../model/types";
import { changeSettings } from "../../../store/edits/settings";
import { useActions, useSetting } from "../../../store/hooks";

type ChoiceSetting = "language" | "theme" | "serviceTaxMode" | "serviceMeiActivity";

type SettingChoiceProps<Name extends ChoiceSetting> = Omit<
  ChoicesProps<Settings[Name]>,
  "value" | "onChange"
> & { name: Name };

export function SettingChoice<Name extends ChoiceSetting>({
  name,
  ...choices
}: SettingChoiceProps<Name>): ReactNode {
  const { commit } = useActions();
  return (
    <Choices
      {...choices}
      value={useSetting(name)}
      onChange={(value) => commit(changeSettings({ [name]: value }))}
    />
  );
}
