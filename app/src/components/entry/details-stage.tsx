import { entryDeadline, isKnownEntryField, textIn, type Campaign, type KnownEntryField } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInputProps } from "react-native";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { TextField } from "@/components/form/text-field";
import { Panel } from "@/components/layout/panel";
import type { EntryForm } from "@/hooks/campaigns/use-entry-form";
import { useDateFormats, useLanguage } from "@/hooks/display/use-language";
import { EntryStage } from "./entry-stage";

const KEYBOARDS: Record<KnownEntryField, TextInputProps> = {
  name: { autoComplete: "name", autoCapitalize: "words" },
  kana: { autoComplete: "off", autoCapitalize: "words" },
  postalCode: { autoComplete: "postal-code", inputMode: "numeric" },
  address: { autoComplete: "street-address", multiline: true },
  phone: { autoComplete: "tel", inputMode: "tel" },
  email: { autoComplete: "email", inputMode: "email", autoCapitalize: "none", autoCorrect: false },
};

interface Props {
  campaign: Campaign;
  form: EntryForm;
  onNext: () => void;
}

export function DetailsStage({ campaign, form: { inputs, control, errorText, setFocus }, onNext }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { day } = useDateFormats();

  const propsOf = (field: string) =>
    isKnownEntryField(field) ? { ...KEYBOARDS[field], hint: t(`entry.fields.${field}.hint`) } : { multiline: true };
  const returnKeyTo = (next: string | undefined): TextInputProps =>
    next
      ? {
          returnKeyType: "next",
          inputAccessoryViewButtonLabel: t("entry.nextField"),
          submitBehavior: "submit",
          onSubmitEditing: () => setFocus(next),
        }
      : {
          returnKeyType: "done",
          inputAccessoryViewButtonLabel: t("entry.stages.done"),
          submitBehavior: "blurAndSubmit",
        };

  return (
    <EntryStage stage="details">
      <Panel title={textIn(language, campaign, "title")}>
        <Text color="quiet">{t("entry.intro", { date: day(entryDeadline(campaign)) })}</Text>
      </Panel>
      <Panel>
        <View style={styles.fields}>
          {inputs.map(({ field, name, label }, index) => (
            <TextField
              key={name}
              control={control}
              name={name}
              label={label}
              errorText={errorText}
              {...propsOf(field)}
              {...returnKeyTo(inputs[index + 1]?.name)}
            />
          ))}
        </View>
      </Panel>
      <Button label={t("entry.toReview")} onPress={onNext} />
    </EntryStage>
  );
}

const styles = StyleSheet.create({ fields: { gap: 18 } });
