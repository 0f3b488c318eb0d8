import type { Printer } from "../services/invoices/printer";

let lastFrame: HTMLIFrameElement | undefined;

/** expo-print would print the app's own page, so the document gets a frame. It stays while the dialog may need it. */
export const printHtml: Printer = async (html) => {
  lastFrame?.remove();
  const frame = (lastFrame = Object.assign(document.createElement("iframe"), { srcdoc: html, tabIndex: -1 }));
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  // The dialog names a saved PDF after the top page.
  const appTitle = document.title;
  document.title = frame.contentDocument?.title ?? appTitle;
  frame.contentWindow?.print();
  document.title = appTitle;
  return null;
};
