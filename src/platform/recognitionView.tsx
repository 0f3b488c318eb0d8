"use dom";

// Runs inside the phone's web view. Expo bundles it as a page of its own, and copies public/ beside it.
import type { DOMProps } from "expo/dom";
import { useEffect, useState } from "react";

import type { ReaderMessage } from "../services/recognition/reader";
import { READER_SCRIPT, startWorker } from "./recognitionThread";

type Props = { nextImage(): Promise<string>; report(message: ReaderMessage): Promise<void>; dom?: DOMProps };

declare const runReader: () => void;

export default function RecognitionView(props: Props) {
  const [app] = useState(props);
  useEffect(() => {
    serve(app).catch((error: unknown) => app.report({ error: String(error) }));
  }, [app]);
  return null;
}

async function serve({ nextImage, report }: Props) {
  await new Promise((onload, reject) => {
    const src = `${process.env.EXPO_BASE_URL ?? ""}${READER_SCRIPT}`;
    const onerror = () => reject(new Error("The reader's script is missing."));
    document.head.append(Object.assign(document.createElement("script"), { src, onload, onerror }));
  });
  const worker = startWorker(`(${runReader})();`, (message) => void report(message));
  for (;;) worker.send(await nextImage());
}
