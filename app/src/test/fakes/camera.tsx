import { useEffect, useImperativeHandle } from "react";
import type { CameraViewProps, Still } from "@/services/camera";
import { createSignal } from "@/utils/signal";

export function createFakeCamera() {
  /** The props of the mounted view, or null while the camera is off. */
  const running = createSignal<CameraViewProps | null>(null);
  const still = createSignal<Still>({ uri: "file:///still.jpg", width: 3000, height: 4000 });

  function View({ ref, torch, onCode, onReady, onError }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takeStill: async () => still.get() }));
    useEffect(() => onReady?.(), [onReady]);
    useEffect(() => {
      running.set({ torch, onCode, onError });
      return () => running.set(null);
    }, [torch, onCode, onError]);
    return null;
  }

  return { View, running, still, showCode: (text: string) => running.get()?.onCode?.(text) };
}
