import type { ReactNode } from "react";
import { FlatList, KeyboardAvoidingView, RefreshControl, StyleSheet, View, type FlatListProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FormScroll } from "@/components/form/form-scroll";
import type { ColorName } from "@/constants/colors";
import { GUTTER } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";
import { TitleBar } from "./title-bar";

interface FrameProps {
  /** Gives the screen a title bar with the way back. A tab has none, and its bars keep it off the edges. */
  title?: string;
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  footerGround?: ColorName;
  refresh?: { refreshing: boolean; onRefresh: () => void };
  children?: ReactNode;
}

function ScreenFrame({ title, actions, footer, footerGround = "panel", children }: FrameProps) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { backgroundColor: colors.ground }]}>
      {title ? <TitleBar title={title}>{actions}</TitleBar> : null}
      {children}
      {footer ? (
        <View style={[styles.footer, { backgroundColor: colors[footerGround], paddingBottom: GUTTER + bottom }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

function useScrollProps({ title, footer, refresh }: FrameProps) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const reachesBottomEdge = title && !footer;
  return {
    contentContainerStyle: [styles.content, { paddingBottom: GUTTER + (reachesBottomEdge ? bottom : 0) }],
    refreshControl: refresh && <RefreshControl tintColor={colors.primary} colors={[colors.hero]} {...refresh} />,
  };
}

/** A scrolling column of panels. */
export function Screen({ children, ...frame }: FrameProps) {
  return (
    <ScreenFrame {...frame}>
      <FormScroll {...useScrollProps(frame)}>
        <View style={styles.column}>{children}</View>
      </FormScroll>
    </ScreenFrame>
  );
}

/** A screen whose `children` are followed by a list too long to draw at once. */
export function ListScreen<Item>({ list, children, ...frame }: FrameProps & { list: FlatListProps<Item> }) {
  const header = children ? <View style={[styles.column, styles.aboveList]}>{children}</View> : undefined;
  return (
    <ScreenFrame {...frame}>
      <FlatList {...useScrollProps(frame)} ListHeaderComponent={header} {...list} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  column: { flexGrow: 1, gap: GUTTER },
  aboveList: { marginBottom: GUTTER },
  footer: { padding: GUTTER, gap: 8 },
});
