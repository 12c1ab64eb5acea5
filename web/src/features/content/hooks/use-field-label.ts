import { useTranslation } from "react-i18next";
import { ja } from "../locales/ja";

const isKnown = (field: string): field is keyof typeof ja.fields => field in ja.fields;

/** Names any field of an item, `nameEn` as well as `name`. */
export function useFieldLabel() {
  const { t } = useTranslation();

  return (field: string) => {
    const japanese = field.replace(/En$/, "");
    const label = isKnown(japanese) ? t(`content.fields.${japanese}`) : field;
    return field === japanese ? label : t("content.texts.inEnglish", { field: label });
  };
}
