import { randomUUID } from "expo-crypto";

import { openCore } from "../services/core";
import { claimStorage } from "./exclusiveUse";
import { fileStore } from "./fileStore";
import { openConnection } from "./sqlite";

export async function openDeviceCore() {
  await claimStorage();
  return openCore(await openConnection(), { files: fileStore, now: () => new Date(), newId: () => randomUUID() });
}
