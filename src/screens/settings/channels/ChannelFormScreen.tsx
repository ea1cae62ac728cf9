import { type ReactNode, useRef } from "react";

import { NumberField, TextField } from "../../../components/form/fields";
import { AS_EDIT, useEditor } from "../../../components/form/useEditor";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/screen/Screen";
import { Caption } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { tidyNumber } from "../../../i18n/format";
import { RATE, REQUIRED_RATE } from "../../../i18n/numberRules";
import { parseNumber } from "../../../i18n/parseNumber";
import { reply } from "../../../navigation/reply";
import type { ScreenProps } from "../../../navigation/routes";
import {
  CHANNEL_TEMPLATES,
  templateBands,
  withCommission,
} from "../../../pricing/brazil/channelTemplates";
import { saveChannel } from "../../../store/edits/settings";
import { useActions } from "../../../store/hooks";
import { RecordActions, SaveButton } from "../../common/RecordActions";
import { useOpenedRecord } from "../../common/useOpenedRecord";
import { useRetirement } from "../useRetirement";
import { BandCards } from "./BandCards";
import { channelFormSchema, channelValues } from "./channelForm";

const NO_FEES = [{ from: 0, feePct: 0, feeFixed: 0 }];

export function ChannelFormScreen({ route }: ScreenProps<"ChannelForm">): ReactNode {
  const t = useTexts();
  const { commit } = useActions();
  const retire = useRetirement("channels");
  const { templateId, replyTo, deletable } = route.params;
  const { id, source } = useOpenedRecord(route.params, (data) => data.settings.channels);
  const template = templateId && { ...CHANNEL_TEMPLATES[templateId], ...t.templates[templateId] };
  const range = template?.commission;
  const commission = source ? source.commissionPct : range?.usual;
  const commissionInBands = useRef(commission ?? 0);
  const start = source ?? (template && { ...template, bands: templateBands(template) });

  const { control, getValues, setValue, save, finish, exitGuard } = useEditor({
    schema: () => channelFormSchema,
    defaultValues: channelValues(start?.name ?? "", start?.bands ?? NO_FEES, commission ?? 0),
    onSave({ name, bands, commission: typed }) {
      const commissionPct = commission === undefined ? undefined : typed;
      const saved = commit(saveChannel({ id, name, bands, asOf: start?.asOf, commissionPct }));
      if (saved) reply(replyTo, id);
      return saved;
    },
  });

  function applyCommission(text: string): void {
    const percent = parseNumber(text, REQUIRED_RATE).value;
    if (percent === undefined) return;
    getValues("bands").forEach((band, index) => {
      // A half-typed commission may have taken a band past 100% for a moment.
      const feePct = parseNumber(band.feePct, { ...RATE, max: Infinity }).value;
      if (feePct === undefined) return;
      setValue(
        `bands.${index}.feePct`,
        tidyNumber(withCommission(feePct, commissionInBands.current, percent), RATE),
        AS_EDIT,
      );
    });
    commissionInBands.current = percent;
  }

  return (
    <Screen
      title={source ? t.channels.editTitle : t.channels.newTitle}
      actions={source && deletable && <RecordActions onDelete={() => retire(source, finish)} />}
      footer={<SaveButton onPress={save} />}
    >
      {exitGuard}
      {template && (
        <Notice
          tint="optimal"
          icon="information-circle"
          title={t.channels.checkTemplate(template.asOf)}
          text={template.note}
        />
      )}
      <TextField control={control} name="name" label={t.common.name} autoFocus={!start} />
      {commission !== undefined && (
        <NumberField
          control={control}
          name="commission"
          rule={REQUIRED_RATE}
          label={t.channels.commission}
          hint={`${range ? t.channels.commissionRange(range.lowest, range.highest) : ""} ${t.channels.commissionHint}`.trim()}
          onEdited={applyCommission}
          autoFocus={!source}
        />
      )}
      {source && <Caption>{t.channels.editEffect}</Caption>}
      <BandCards control={control} />
    </Screen>
  );
}
