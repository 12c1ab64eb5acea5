import { useTranslation } from "react-i18next";
import { NumberField } from "@/components/form/fields";
import { Panel } from "@/components/panel";
import { PicturePanel } from "../fields/picture-panel";
import { BilingualField, TextsPanel } from "../fields/texts-panel";
import { Stack, TwoColumns } from "./two-columns";

export function MilestoneForm() {
  const { t } = useTranslation();

  return (
    <TwoColumns>
      <TextsPanel>
        <BilingualField name="title" />
        <BilingualField name="caption" />
      </TextsPanel>
      <Stack>
        <Panel title={t("content.milestone.title")}>
          <NumberField
            name="thresholdSteps"
            label={t("content.fields.thresholdSteps")}
            unit={t("content.units.steps")}
            hint={t("content.milestone.hint")}
          />
        </Panel>
        <PicturePanel name="imageUrl" />
      </Stack>
    </TwoColumns>
  );
}
