export function ScanTextPanel(_props: { fileId: string }) {
  return null;
}
