import { randomUUID } from "expo-crypto";

import { startCore } from "../services/core";
import { claimStorage } from "./exclusiveUse";
import { fileStore } from "./fileStore";
import { openConnection } from "./sqlite";

export function openDeviceCore() {
  const connecting = claimStorage().then(openConnection);
  return startCore(connecting, { files: fileStore, now: () => new Date(), newId: () => randomUUID() });
}
