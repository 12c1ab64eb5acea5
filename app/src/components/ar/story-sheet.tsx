import { textIn, type ArAsset, type Spot } from "@machiayumi/contract";
import { StyleSheet } from "react-native";
import { Sheet } from "@/components/dialog/sheet";
import { Picture } from "@/components/display/picture";
import { Text } from "@/components/display/text";
import { RADIUS } from "@/constants/layout";
import { useLanguage } from "@/hooks/display/use-language";

export function StorySheet({ spot, asset, onClose }: { spot: Spot; asset: ArAsset; onClose: () => void }) {
  const language = useLanguage();
  return (
    <Sheet title={textIn(language, spot, "name")} onClose={onClose}>
      <Picture path={asset.imageUrl} contentFit="contain" style={styles.plate} />
      <Text>{textIn(language, asset, "infoText") || textIn(language, spot, "description")}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ plate: { aspectRatio: 2, borderRadius: RADIUS } });
