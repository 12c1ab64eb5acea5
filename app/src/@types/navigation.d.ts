import type { StackParams } from "@/constants/routes";

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
