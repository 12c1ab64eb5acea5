import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/form/fields";
import { CategoryOptions } from "../category-options";
import { PicturePanel } from "../fields/picture-panel";
import { PositionPanel } from "../fields/position-panel";
import { BilingualField, TextsPanel } from "../fields/texts-panel";
import { Stack, TwoColumns } from "./two-columns";

export function SpotForm() {
  const { t } = useTranslation();

  return (
    <TwoColumns>
      <TextsPanel>
        <BilingualField name="name" />
        <SelectField name="category" label={t("content.fields.category")}>
          <CategoryOptions />
        </SelectField>
        <BilingualField name="description" />
      </TextsPanel>
      <Stack>
        <PositionPanel />
        <PicturePanel name="photoUrl" optional />
      </Stack>
    </TwoColumns>
  );
}
