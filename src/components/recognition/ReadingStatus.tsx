import { useReadingProgress } from "../../hooks/recognition/useReadingQueue";
import { useCore } from "../../hooks/useCore";
import { requestReading } from "../../services/recognition/jobs";
import type { PageState, ScanText } from "../../services/recognition/scanText";
import { countOf } from "../../services/text";
import { Button } from "../Button";
import { ProgressBar } from "../ProgressBar";
import { Text } from "../Text";

/** What is still to do for a scan, with the way to get it done. Nothing once its text is there. */
export function ReadingStatus({ scan: { file, pages } }: { scan: ScanText }) {
  const core = useCore();
  const has = (wanted: PageState) => pages.some(({ state }) => state === wanted);
  const read = () => requestReading(core, file.id);

  if (has("waiting")) return <Progress pages={pages} />;
  if (has("failed")) {
    return (
      <>
        <Text role="alert" variant="small">{`${failureOf(pages)} The scan itself is safe.`}</Text>
        <Button variant="secondary" icon="refresh-outline" label="Try again" onPress={read} />
      </>
    );
  }
  if (has("unread")) {
    return (
      <>
        <Text variant="small" tone="muted">
          {file.docType === "idCard" ? "ID cards are read only when you ask." : "Reading is off in Settings."} Once
          read, its words can be searched and copied, here and in its PDF.
        </Text>
        <Button variant="secondary" icon="text-outline" label="Read text" onPress={read} />
      </>
    );
  }
  if (pages.some(({ text }) => text)) return null;
  return (
    <Text variant="small" tone="muted">
      No text was found. Print in the Latin alphabet can be read; handwriting mostly cannot.
    </Text>
  );
}

function Progress({ pages }: Pick<ScanText, "pages">) {
  const { progress } = useReadingProgress();
  const current = pages.findIndex(({ id, text }) => id === progress?.pageId && text === null);
  const finished = pages.filter(({ text }) => text !== null).length;
  const between = finished === pages.length ? "Making the scan searchable…" : "Waiting to read…";
  return (
    <>
      <Text variant="small" tone="muted">
        {current >= 0 ? `Reading page ${current + 1} of ${pages.length}…` : between}
      </Text>
      <ProgressBar
        label="Reading the scan"
        fraction={(finished + (current >= 0 ? (progress?.done ?? 0) : 0)) / pages.length}
      />
    </>
  );
}

function failureOf(pages: ScanText["pages"]) {
  const unread = pages.flatMap(({ state, text }, index) => (state === "failed" && text === null ? [index + 1] : []));
  if (unread.length === 0) return "The text couldn't be added to the PDF.";
  return `${unread.length === 1 ? `Page ${unread[0]}` : countOf(unread.length, "page")} couldn't be read.`;
}
