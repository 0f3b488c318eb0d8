// Hermes has no WebAssembly, so the reader runs in a web view that exists only while there are pages to read.
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

import { readerOn, type ReaderMessage } from "../services/recognition/reader";
import { storedFile } from "./fileStore";
import RecognitionView from "./recognitionView";

type Session = { key: number; nextImage(): Promise<string>; report(message: ReaderMessage): void };

const useSession = create<{ session: Session | null }>(() => ({ session: null }));
let opened = 0;

export function openPageReader() {
  return readerOn((report) => {
    let ready: string | undefined;
    let waiting: ((image: string) => void) | undefined;

    // The view asks for each image: one pushed at it while it is loading would be lost.
    function handOver() {
      if (!waiting || ready === undefined) return;
      waiting(ready);
      [waiting, ready] = [undefined, undefined];
    }
    function nextImage() {
      return new Promise<string>((resolve) => {
        waiting = resolve;
        handOver();
      });
    }

    useSession.setState({ session: { key: ++opened, nextImage, report } });
    return {
      async send(imageUri) {
        ready = await storedFile(imageUri).base64();
        handOver();
      },
      close: () => useSession.setState({ session: null })
    };
  });
}

/** Mount it once. */
export function ReaderSurface() {
  const { session } = useSession();
  if (!session) return null;
  // These replace Expo's own handlers, which would reload the view without a word.
  const crashed = () => session.report({ error: "The system closed the reader." });
  return (
    <View aria-hidden style={styles.hidden}>
      <RecognitionView
        key={session.key}
        nextImage={session.nextImage}
        report={async (message) => session.report(message)}
        dom={{ onContentProcessDidTerminate: crashed, onRenderProcessGone: crashed }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A view with no size, or off the screen, may be suspended.
  hidden: { position: "absolute", top: 0, width: 1, height: 1, opacity: 0.01, pointerEvents: "none" }
});
