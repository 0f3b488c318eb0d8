import type { Ref } from "react";

import type { PickedFile } from "../services/storage/fileStore";

export type Camera = { takePhoto(): Promise<PickedFile> };

export type CameraStatus = { state: "starting" | "denied" | "unavailable" } | { state: "ready"; hasTorch: boolean };

/** The preview fills its parent. It asks for permission when it is mounted, and notices one given later. */
export type CameraPreviewProps = { ref: Ref<Camera>; torch: boolean; onStatus(status: CameraStatus): void };
