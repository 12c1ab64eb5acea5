import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ColorName } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { useColors } from "@/hooks/display/use-colors";

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the text or control around it carries the name. */
export function Icon({ name, size = 24, color = "text" }: Props) {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
