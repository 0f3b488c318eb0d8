import { useNavigation } from "@react-navigation/native";

import type { DocType } from "../../services/scanner/engine";
import { useCore } from "../useCore";

type Wish = { docType?: DocType; folderId?: string | null };

const waiting = new Map<string, (fileId: string) => void>();

/** Opens the scanner over a form. Gives the saved file's id, or null when the user comes back without one. */
export function useScanRequest() {
  const core = useCore();
  const navigation = useNavigation();
  return function scan({ docType, folderId }: Wish = {}) {
    return new Promise<string | null>((resolve) => {
      const request = core.newId();
      const stopListening = navigation.addListener("focus", () => settle(null));
      function settle(fileId: string | null) {
        stopListening();
        waiting.delete(request);
        resolve(fileId);
      }
      waiting.set(request, settle);
      navigation.navigate("Scanner", { request, ...(docType && { docType }), ...(folderId && { folderId }) });
    });
  };
}

/** False when no form is waiting, as after a restart. */
export function answerScanRequest(request: string | undefined, fileId: string) {
  const settle = request === undefined ? undefined : waiting.get(request);
  settle?.(fileId);
  return settle !== undefined;
}
