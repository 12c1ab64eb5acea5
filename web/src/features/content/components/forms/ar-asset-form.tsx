import { useTranslation } from "react-i18next";
import { NumberField } from "@/components/form/fields";
import { Panel } from "@/components/panel";
import { PicturePanel } from "../fields/picture-panel";
import { ArSpotField } from "../fields/spot-fields";
import { BilingualField, TextsPanel } from "../fields/texts-panel";
import { Stack, TwoColumns } from "./two-columns";

export function ArAssetForm() {
  const { t } = useTranslation();

  return (
    <TwoColumns>
      <Stack>
        <Panel title={t("content.ar.placement")}>
          <ArSpotField />
          <NumberField
            name="triggerRadiusM"
            label={t("content.fields.triggerRadiusM")}
            unit="m"
            hint={t("content.ar.radiusHint")}
          />
          <NumberField name="heightM" label={t("content.fields.heightM")} unit="m" hint={t("content.ar.heightHint")} />
          <NumberField
            optional
            name="bearingDeg"
            label={t("content.fields.bearingDeg")}
            unit={t("content.units.degrees")}
            hint={t("content.ar.bearingHint")}
          />
        </Panel>
        <TextsPanel>
          <BilingualField name="infoText" />
        </TextsPanel>
      </Stack>
      <PicturePanel name="imageUrl" hint={t("content.picture.transparent")} />
    </TwoColumns>
  );
}
