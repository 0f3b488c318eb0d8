export const canShowPdf = () => navigator.pdfViewerEnabled;

export function PdfView({ url, name }: { url: string; name: string }) {
  return <iframe title={name} src={`${url}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
