import { Camera as permissions, CameraView } from "expo-camera";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { AppState, Platform, StyleSheet } from "react-native";

import type { CameraPreviewProps } from "../types/camera";
import { pickedFromUri } from "./filePicker";

export function CameraPreview({ ref, torch, onStatus }: CameraPreviewProps) {
  const view = useRef<CameraView>(null);
  const [granted, setGranted] = useState<boolean>();

  useEffect(() => {
    void permissions.requestCameraPermissionsAsync().then((answer) => setGranted(answer.granted));
  }, []);

  useEffect(() => {
    if (granted !== false) return;
    onStatus({ state: "denied" });
    // Only looks: on Android, asking leaves the foreground and would come straight back here.
    const subscription = AppState.addEventListener("change", async (state) => {
      if (state === "active") setGranted((await permissions.getCameraPermissionsAsync()).granted);
    });
    return () => subscription.remove();
  }, [granted, onStatus]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // Android would decode and encode the photo again just to turn it; the engine reads its orientation anyway.
      const picture = await view.current?.takePictureAsync({
        quality: 0.92,
        skipProcessing: Platform.OS === "android"
      });
      if (!picture) throw new Error("The camera gave no picture.");
      return pickedFromUri(picture.uri, "Camera photo", "image/jpeg");
    }
  }));

  if (!granted) return null;
  return (
    <CameraView
      ref={view}
      ratio="4:3"
      enableTorch={torch}
      onCameraReady={() => onStatus({ state: "ready", hasTorch: true })}
      onMountError={() => onStatus({ state: "unavailable" })}
      style={StyleSheet.absoluteFill}
    />
  );
}
