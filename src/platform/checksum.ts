import { CryptoDigestAlgorithm, digest } from "expo-crypto";

export async function sha256(bytes: Uint8Array) {
  const sum = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(sum), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
