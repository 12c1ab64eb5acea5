import { textIn, type Spot } from "@machiayumi/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Sheet } from "@/components/dialog/sheet";
import { Picture } from "@/components/display/picture";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { RADIUS } from "@/constants/layout";
import { useLanguage } from "@/hooks/display/use-language";
import { usePosition } from "@/hooks/phone/use-position";
import { CategoryLabel } from "./category-label";
import { DistanceFromMe } from "./distance-from-me";

interface Props {
  spot: Spot;
  seeThrough?: boolean;
  onClose: () => void;
  /** Buttons under the description. */
  children?: ReactNode;
}

export function SpotSheet({ spot, seeThrough, onClose, children }: Props) {
  const language = useLanguage();
  const me = usePosition();
  const name = textIn(language, spot, "name");
  const description = textIn(language, spot, "description");

  return (
    <Sheet title={name} seeThrough={seeThrough} onClose={onClose}>
      {spot.photoUrl ? <Picture path={spot.photoUrl} label={name} style={styles.photo} /> : null}
      <Row spread>
        <CategoryLabel category={spot.category} />
        <DistanceFromMe me={me} to={spot} />
      </Row>
      {description ? <Text>{description}</Text> : null}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 16 / 9, borderRadius: RADIUS } });
