import { useReadingQueue } from "../../hooks/recognition/useReadingQueue";
import { ReaderSurface } from "../../platform/recognition";

/** Mount it once. It shows nothing. */
export function RecognitionHost() {
  useReadingQueue();
  return <ReaderSurface />;
}
