import { findChromium } from "../../scripts/chromium.cjs";

const QUIET = ["--disable-background-networking", "--disable-component-update", "--disable-sync", "--disable-quic"];

export function launchOptions(...args: string[]) {
  return { executablePath: findChromium(), args: [...QUIET, "--use-fake-device-for-media-stream", ...args] };
}
