import { SPOT_CATEGORIES } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";

export function CategoryOptions() {
  const { t } = useTranslation();

  return SPOT_CATEGORIES.map((category) => (
    <option key={category} value={category}>
      {t(`categories.${category}`)}
    </option>
  ));
}
