import { Children, type ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import { TEXT_STYLES, type TextVariant } from "@/constants/typography";
import { useColors } from "@/hooks/display/use-colors";

// Text follows the phone's size setting until it is this large, at which six digits still fit the narrowest phone.
const LARGEST_SIZE = 58;

// BIZ UDPGothic leaves a gap after the curly apostrophe, which keyboards and word processors put into English.
function withPlainApostrophes(child: ReactNode): ReactNode {
  return typeof child === "string" ? child.replaceAll("’", "'") : child;
}

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = "body", color = "text", centered, style, children, ...props }: Props) {
  const colors = useColors();
  const font = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SIZE / font.fontSize}
      style={[font, { color: colors[color], flexShrink: 1 }, centered && { textAlign: "center" }, style]}
      {...props}
    >
      {Children.map(children, withPlainApostrophes)}
    </NativeText>
  );
}
