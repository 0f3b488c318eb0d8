import { WebView } from "@expo/dom-webview";
import { Platform } from "react-native";

/** Android's web view cannot draw a PDF. */
export const canShowPdf = () => Platform.OS === "ios";

export function PdfView({ url, name }: { url: string; name: string }) {
  return <WebView aria-label={name} source={{ uri: url }} />;
}
