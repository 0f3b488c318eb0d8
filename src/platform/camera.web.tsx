import { useEffect, useImperativeHandle, useRef, useState } from "react";

import type { CameraPreviewProps } from "../types/camera";
import { pickedFromBlob } from "./filePicker.web";

// In a browser expo-camera asks for no size and gets 640 by 480, too coarse to read print from.
const SHARPEST_BACK_CAMERA = { video: { facingMode: "environment", width: { ideal: 4096 }, height: { ideal: 3072 } } };
const TWO_FRAMES_MS = 34;

export function CameraPreview({ ref, torch, onStatus }: CameraPreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const [attempt, setAttempt] = useState(0);
  const hasTorch = track !== undefined && "torch" in track.getCapabilities();

  useEffect(() => {
    const mounted = new AbortController();
    async function start() {
      const stream = await navigator.mediaDevices.getUserMedia(SHARPEST_BACK_CAMERA);
      const stop = () => stream.getTracks().forEach((opened) => opened.stop());
      if (mounted.signal.aborted || !video.current) return stop();
      mounted.signal.addEventListener("abort", stop);
      video.current.srcObject = stream;
      setTrack(stream.getVideoTracks()[0]);
    }
    start().catch((error: Error) => {
      if (mounted.signal.aborted) return;
      onStatus({ state: error.name === "NotAllowedError" ? "denied" : "unavailable" });
      navigator.permissions.query({ name: "camera" }).then(
        (permission) => permission.addEventListener("change", () => setAttempt(attempt + 1), mounted),
        () => {}
      );
    });
    return () => mounted.abort();
  }, [attempt, onStatus]);

  useEffect(() => {
    if (hasTorch) track.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] }).catch(() => {});
  }, [track, hasTorch, torch]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!video.current) throw new Error("The camera gave no picture.");
      const { videoWidth: width, videoHeight: height } = video.current;
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      canvas.getContext("2d")?.drawImage(video.current, 0, 0);
      // The picture is taken. Encoding holds the thread, so the screen gets to show that first.
      await new Promise((resolve) => setTimeout(resolve, TWO_FRAMES_MS));
      // toBlob waits for idle time, and there is none while earlier pages are being prepared.
      const jpeg = atob(canvas.toDataURL("image/jpeg", 0.92).split(",")[1] ?? "");
      const bytes = new Uint8Array(jpeg.length).map((_, index) => jpeg.charCodeAt(index));
      return pickedFromBlob(new Blob([bytes], { type: "image/jpeg" }), "Camera photo");
    }
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => onStatus({ state: "ready", hasTorch })}
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: "contain" }}
    />
  );
}
