import { textIn, type ArAsset, type Spot } from "@machiayumi/contract";
import { StyleSheet, View } from "react-native";
import { Sheet } from "@/components/dialog/sheet";
import { Text } from "@/components/display/text";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";
import { useLanguage } from "@/hooks/display/use-language";
import { Artwork } from "./artwork";

export function InfoCard({ spot, asset, onClose }: { spot: Spot; asset: ArAsset; onClose: () => void }) {
  const colors = useColors();
  const language = useLanguage();
  return (
    <Sheet title={textIn(language, spot, "name")} onClose={onClose}>
      <View style={[styles.plate, { backgroundColor: colors.primaryTint }]}>
        <Artwork asset={asset} />
      </View>
      <Text>{textIn(language, asset, "infoText") || textIn(language, spot, "description")}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ plate: { aspectRatio: 2, borderRadius: RADIUS } });
