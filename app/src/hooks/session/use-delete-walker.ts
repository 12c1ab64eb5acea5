import { use } from "react";
import { deleteWalker } from "@/domain/session/delete-walker";
import { useAction } from "./use-action";
import { RestartContext } from "./use-session";

export function useDeleteWalker() {
  const restart = use(RestartContext);
  return useAction((session) => deleteWalker(session).then(restart));
}
