import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import {
  type CollaboratorControl,
  collaboratorFormSchema,
  collaboratorValues,
  paySchema,
} from "./collaboratorForm";
import { Card } from "../../../components/Card";
import { Choices } from "../../../components/Choices";
import { FieldRow } from "../../../components/form/FieldRow";
import { NumberField, TextField } from "../../../components/form/fields";
import { AS_EDIT, useEditor } from "../../../components/form/useEditor";
import { Headline, NoResult } from "../../../components/result/Headline";
import { TotalBar } from "../../../components/result/ResultBar";
import { Screen } from "../../../components/screen/Screen";
import { Caption, Text } from "../../../components/Text";
import { useTexts } from "../../../i18n";
import { formatMoney, tidyNumber } from "../../../i18n/format";
import { HOURS_PER_MONTH, MONEY, RATE } from "../../../i18n/numberRules";
import { parseNumber } from "../../../i18n/parseNumber";
import { countUsingCollaborator } from "../../../model/usage";
import type { ScreenProps } from "../../../navigation/routes";
import { HIRING_KINDS, PAYROLL_CHARGES } from "../../../pricing/brazil/payroll";
import { personCost } from "../../../pricing/team";
import { deleteCollaborator, saveCollaborator } from "../../../store/edits/services";
import { useActions, useData } from "../../../store/hooks";
import { RecordActions, SaveButton } from "../../common/RecordActions";
import { useDeletion } from "../../common/useDeletion";
import { useOpenedRecord } from "../../common/useOpenedRecord";

interface ChargeEstimatesProps {
  control: CollaboratorControl;
  onPick: (percent: number) => void;
}

function ChargeEstimates({ control, onPick }: ChargeEstimatesProps): ReactNode {
  const t = useTexts();
  const { percent, year } = PAYROLL_CHARGES;
  const typed = parseNumber(useWatch({ control, name: "chargesPct" }), RATE).value;
  return (
    <Choices
      look="chip"
      label={t.collaborator.estimates(year)}
      showLabel
      options={HIRING_KINDS}
      labelOf={(kind) => t.hiring[kind]}
      value={HIRING_KINDS.find((kind) => percent[kind] === typed)}
      onChange={(kind) => onPick(percent[kind])}
      idPrefix="charges"
    />
  );
}

interface CostBarProps {
  control: CollaboratorControl;
  onSave: () => void;
}

function CostBar({ control, onSave }: CostBarProps): ReactNode {
  const t = useTexts();
  const values = useWatch({ control });
  const pay = paySchema.safeParse(values).data;
  // The monthly cost does not wait for the hours.
  const monthlyPay = pay ?? paySchema.safeParse({ ...values, hoursPerMonth: "1" }).data;
  return (
    <>
      <TotalBar actions={<SaveButton onPress={onSave} />}>
        {pay ? (
          <Headline
            label={t.team.costPerHour}
            figure={formatMoney(personCost(pay).perHour)}
            testID="result-costPerHour"
          />
        ) : (
          <NoResult prompt={monthlyPay ? t.collaborator.needsHours : t.result.checkFields} />
        )}
      </TotalBar>
      {monthlyPay && (
        <Caption>
          {`${t.team.monthlyCost}: `}
          <Text variant="strongCaption" testID="result-monthlyCost">
            {formatMoney(personCost(monthlyPay).monthly)}
          </Text>
        </Caption>
      )}
    </>
  );
}

export function CollaboratorFormScreen({ route }: ScreenProps<"CollaboratorForm">): ReactNode {
  const t = useTexts();
  const texts = t.collaborator;
  const { commit } = useActions();
  const askToDelete = useDeletion();
  const { id, source } = useOpenedRecord(route.params, (data) => data.collaborators);
  const projects = countUsingCollaborator(useData("projects"), id);
  const { control, setValue, save, finish, exitGuard } = useEditor({
    schema: () => collaboratorFormSchema,
    defaultValues: collaboratorValues(source),
    onSave: (details) => commit(saveCollaborator({ ...details, id })),
  });

  const actions = source && (
    <RecordActions
      onDelete={() =>
        askToDelete({
          name: source.name,
          warning: texts.deleteWarning(projects),
          edit: deleteCollaborator(id),
          onDeleted: finish,
        })
      }
    />
  );

  return (
    <Screen
      title={source ? texts.editTitle : texts.newTitle}
      actions={actions}
      footer={<CostBar control={control} onSave={save} />}
    >
      {exitGuard}
      <TextField
        control={control}
        name="name"
        label={t.common.name}
        autoCapitalize="words"
        autoFocus={!source}
      />
      <TextField
        control={control}
        name="role"
        label={texts.role}
        placeholder={texts.rolePlaceholder}
      />
      <Card title={texts.pay} icon="wallet-outline">
        <Caption>{texts.workingAlone}</Caption>
        <FieldRow>
          <NumberField control={control} name="salary" rule={MONEY} label={texts.salary} />
          <NumberField control={control} name="benefits" rule={MONEY} label={texts.benefits} />
        </FieldRow>
        <NumberField
          control={control}
          name="chargesPct"
          rule={RATE}
          label={texts.charges}
          hint={texts.chargesHint}
        />
        <ChargeEstimates
          control={control}
          onPick={(percent) => setValue("chargesPct", tidyNumber(percent, RATE), AS_EDIT)}
        />
      </Card>
      <Card title={t.team.hours} icon="time-outline">
        <NumberField
          control={control}
          name="hoursPerMonth"
          rule={HOURS_PER_MONTH}
          label={texts.hours}
          hint={texts.hoursHint}
        />
      </Card>
    </Screen>
  );
}
