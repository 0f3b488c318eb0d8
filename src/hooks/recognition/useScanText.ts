import { copyText } from "../../platform/clipboard";
import { deviceLocale } from "../../platform/locale";
import { scanTextOf } from "../../services/recognition/scanText";
import { writesDayFirst } from "../../services/settings/settings";
import { showNotice } from "../feedback";
import { useQuery } from "../useQuery";
import { useSettings } from "../useSettings";

export function useScanText(fileId: string) {
  const automatic = useSettings(({ readScans }) => readScans);
  return useQuery(scanTextOf, fileId, { dayFirst: writesDayFirst(deviceLocale().tag), automatic });
}

export async function copyScanText(text: string) {
  await copyText(text);
  showNotice("Text copied");
}
