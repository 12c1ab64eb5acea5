import type { ComponentType, Ref } from "react";

export interface Still {
  uri: string;
  width: number;
  height: number;
}

export interface CameraHandle {
  takeStill: () => Promise<Still>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  torch?: boolean;
  /** Called with the text of a QR code, again and again while the code is in view. */
  onCode?: (text: string) => void;
  onReady?: () => void;
  /** The camera could not be started. */
  onError?: () => void;
}

export interface Camera {
  /** The back camera, filling its parent. Only one may be mounted at a time. */
  View: ComponentType<CameraViewProps>;
}
