import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import type { Camera, CameraViewProps } from ".";

function PhoneCameraView({ ref, torch, onCode, onReady, onError }: CameraViewProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takeStill() {
      if (!camera.current) throw new Error("The camera is not running.");
      const { uri, width, height } = await camera.current.takePictureAsync();
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={onCode && (({ data }) => onCode(data))}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const phoneCamera: Camera = { View: PhoneCameraView };
