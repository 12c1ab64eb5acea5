import { StyleSheet } from "react-native";
import { Button, type ButtonProps } from "./button";
import { Row } from "@/components/layout/row";

/** Two buttons side by side, or one above the other when large text needs the width. */
export function ButtonPair({ first, second }: { first: ButtonProps; second: ButtonProps }) {
  return (
    <Row spread style={styles.pair}>
      <Button kind="secondary" style={styles.button} {...first} />
      <Button kind="secondary" style={styles.button} {...second} />
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { rowGap: 8 }, button: { flexGrow: 1, paddingHorizontal: 10 } });
