import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import type { Printer } from "../services/invoices/printer";
import { readAll } from "../services/storage/bytes";
import { deleteIfPresent, sourceFrom } from "./fileStore";

export const printHtml: Printer = async (html, { width, height, margin }) => {
  const { uri, numberOfPages } = await printToFileAsync({
    html,
    width,
    height,
    // For iOS. Android takes its margins from the page's own style.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise scale the text by the user's font size.
    textZoom: 100
  });
  const cached = new File(uri);
  try {
    // Android guesses its count from the height of an unpaged view.
    return { bytes: await readAll(sourceFrom(cached)), pageCount: Platform.OS === "ios" ? numberOfPages : null };
  } finally {
    deleteIfPresent(cached);
  }
};
