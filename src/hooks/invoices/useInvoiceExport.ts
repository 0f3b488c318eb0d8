import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";

import { deviceLocale } from "../../platform/locale";
import { printHtml } from "../../platform/print";
import { shareFile } from "../../platform/sharing";
import { exportInvoice } from "../../services/invoices/invoiceExport";
import { useInterstitial } from "../ads/useInterstitial";
import { showNotice } from "../feedback";
import { useCore } from "../useCore";

export type ExportPurpose = "keep" | "share";

export function useInvoiceExport(id: string) {
  const core = useCore();
  const navigation = useNavigation();
  const offerAd = useInterstitial();
  const [busyWith, setBusyWith] = useState<ExportPurpose>();
  // expo-print takes one document at a time, and a second tap can come before the next render.
  const running = useRef(false);

  async function start(purpose: ExportPurpose) {
    if (running.current) return;
    running.current = true;
    setBusyWith(purpose);
    try {
      const pdf = await exportInvoice(core, id, printHtml, deviceLocale().region);
      if (!pdf) showNotice("Choose “Save as PDF” in the print dialog to keep or send it.");
      else if (purpose === "share") await shareFile(pdf);
      else
        showNotice("The PDF is in Files.", {
          label: "Open",
          run: () => navigation.navigate("File", { id: pdf.fileId })
        });
    } finally {
      running.current = false;
      setBusyWith(undefined);
    }
    if (purpose === "keep") await offerAd("invoiceExported");
  }

  return { busyWith, start };
}
