import { createContext, useRef } from "react";
import { Platform, ScrollView, type ScrollViewInstance, type ScrollViewProps, type ViewInstance } from "react-native";
import { GUTTER } from "@/constants/layout";

/** Scrolls a field to the top, so that its label and its error show above the keyboard. */
export const RevealFieldContext = createContext<(field: ViewInstance) => void>(() => undefined);

/** A scroll view that may hold text fields. */
export function FormScroll(props: ScrollViewProps) {
  const scroller = useRef<ScrollViewInstance>(null);

  function reveal(field: ViewInstance) {
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    field.measureLayout(content, (_x, y) => scroller.current?.scrollTo({ y: y - GUTTER, animated: false }));
  }

  return (
    <RevealFieldContext value={reveal}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === "ios" ? "interactive" : "none"}
        {...props}
      />
    </RevealFieldContext>
  );
}
