import { useEffect, useState } from "react";

import { hasPreview, recipeOf, type Draft } from "../../services/scanner/drafts";
import type { DraftPage } from "../../services/database/schema";
import type { PageFilter, PageRecipe } from "../../services/scanner/engine";
import { useCore } from "../useCore";
import { scanTools } from "./scanTools";

type Previews = Partial<Record<PageFilter, string>>;

export const FILTER_NAMES: Record<PageFilter, string> = {
  color: "Colour",
  gray: "Grayscale",
  bw: "Black & white",
  original: "Original"
};

const CHIP_SIDE = 200;
/** Time for the page's own picture to be loaded and painted. */
const PAGE_FIRST_MS = 150;

/** Small pictures of a page under each filter, as addresses. They wait until the page itself is on screen. */
export function useFilterPreviews(draft: Draft, page: DraftPage): Previews {
  const core = useCore();
  const recipe = recipeOf(page, draft.docType);
  const key = recipe && JSON.stringify({ ...recipe, filter: undefined });
  const [due, setDue] = useState<string | null>(null);
  const [made, setMade] = useState<{ pageId: string; previews: Previews }>();
  if (key !== due && hasPreview(draft, page)) setDue(key);
  const pageId = key === due ? page.id : null;

  useEffect(() => {
    if (!due || !pageId) return;
    const wanted = new AbortController();
    async function draw(shape: PageRecipe, id: string) {
      const engine = await scanTools.loadEngine();
      const previews: Previews = {};
      for (const filter of Object.keys(FILTER_NAMES) as PageFilter[]) {
        const { bytes } = await engine.preview(core.files, { ...shape, filter }, CHIP_SIDE, wanted.signal);
        previews[filter] =
          `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""))}`;
      }
      if (!wanted.signal.aborted) setMade({ pageId: id, previews });
    }
    // The chips work without their pictures, and the page's own preview reports any fault.
    const start = setTimeout(() => draw(JSON.parse(due), pageId).catch(() => {}), PAGE_FIRST_MS);
    return () => {
      clearTimeout(start);
      wanted.abort();
    };
  }, [core, due, pageId]);

  return made?.pageId === page.id ? made.previews : {};
}
