// The processing queue. What is left to do follows from the draft's records, so it carries on after a restart.
import { and, eq } from "drizzle-orm";

import type { Core } from "../core";
import { draftPages, type DraftPage } from "../database/schema";
import { UserError } from "../errors";
import type { PickedFile } from "../storage/fileStore";
import { withNewFiles, type AddFile } from "../storage/newFiles";
import { hasPreview, isFinished, keysOf, readDraft, recipeOf, type Draft } from "./drafts";
import type { EncodedImage, ScanEngine } from "./engine";

export type ScanTools = {
  loadEngine(): Promise<ScanEngine>;
  /** A stored photo in the form the engine takes. Releasing it leaves the file alone. */
  openPhoto(path: string, name: string): Promise<PickedFile>;
};

export type Step = { key: string; kind: "takeIn" | "preview" | "finish"; draftId: string; pageId: string };

type Run = { done: Promise<void>; stop: AbortController; followers: number };

/** The photo has been dropped, and the rest of the draft is sound. */
export class RefusedPhoto extends UserError {}

const PREVIEW_SIDE = 1000;
const THUMBNAIL_SIDE = 360;

const runs = new Map<string, Run>();

/** Every page gets its preview before any is finished, and the page in view goes first. */
export function nextStep(draft: Draft, pageInView?: string): Step | null {
  const steps = draft.pages.flatMap((page) => stepsFor(draft, page).slice(0, 1));
  const urgent = steps.filter((step) => step.kind !== "finish");
  return urgent.find((step) => step.pageId === pageInView) ?? urgent[0] ?? steps[0] ?? null;
}

/** Callers of the same step share one run, which stops once all their signals have aborted. */
export function runStep(core: Core, tools: ScanTools, step: Step, signal?: AbortSignal) {
  const run = runs.get(step.key) ?? startRun(core, tools, step);
  run.followers++;
  function leave() {
    run.followers--;
    // A moment later, because the next screen is about to follow the same step.
    setTimeout(() => {
      if (run.followers > 0 || step.kind === "takeIn") return;
      run.stop.abort();
      forget(step, run);
    }, 0);
  }
  signal?.addEventListener("abort", leave);
  return run.done.finally(() => signal?.removeEventListener("abort", leave));
}

function startRun(core: Core, tools: ScanTools, step: Step) {
  const stop = new AbortController();
  const run: Run = {
    stop,
    followers: 0,
    done: perform(core, tools, step, stop.signal).finally(() => forget(step, run))
  };
  runs.set(step.key, run);
  return run;
}

function forget(step: Step, run: Run) {
  if (runs.get(step.key) === run) runs.delete(step.key);
}

/** What can be done for a page now, the most urgent first. They may run side by side. */
export function stepsFor(draft: Draft, page: DraftPage): Step[] {
  const { previewKey, imageKey } = keysOf(page, draft);
  const step = (kind: Step["kind"], input: string) => ({
    key: `${page.id} ${kind} ${input}`,
    kind,
    draftId: draft.id,
    pageId: page.id
  });
  if (page.photoUri) return [step("takeIn", page.photoUri)];
  return [
    ...(hasPreview(draft, page) ? [] : [step("preview", `${page.sourceUri} ${previewKey}`)]),
    ...(isFinished(draft, page) ? [] : [step("finish", `${page.sourceUri} ${imageKey}`)])
  ];
}

async function perform(core: Core, tools: ScanTools, step: Step, signal: AbortSignal) {
  const engine = await tools.loadEngine();
  const draft = await readDraft(core, step.draftId);
  const page = draft?.pages.find(({ id }) => id === step.pageId);
  if (!draft || !page || !stepsFor(draft, page).some(({ key }) => key === step.key)) return;

  await withNewFiles(core, async (addFile) => {
    const recipe = recipeOf(page, draft.docType);
    if (!recipe) return takeIn(core, tools, draft, page, addFile);
    const { previewKey, imageKey } = keysOf(page, draft);
    const store = (pictures: Partial<DraftPage>) =>
      core.db.write((sql) =>
        sql
          .update(draftPages)
          .set(pictures)
          .where(and(eq(draftPages.id, page.id), eq(draftPages.sourceUri, recipe.sourceUri)))
      );
    try {
      if (step.kind === "preview") {
        const preview = await engine.preview(core.files, recipe, PREVIEW_SIDE, signal);
        await store({ previewKey, ...(await addPreview(core, engine, preview, addFile)) });
      } else {
        const { bytes, extension, ...measures } = await engine.finish(core.files, recipe, draft.quality, signal);
        await store({ imageKey, imageUri: await addFile(bytes, extension), ...measures, sizeBytes: bytes.length });
      }
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      throw new UserError(`Page ${draft.pages.indexOf(page) + 1}: ${error.message} Replace the page or delete it.`);
    }
  });
}

async function takeIn(core: Core, tools: ScanTools, draft: Draft, page: DraftPage, addFile: AddFile) {
  const photoUri = page.photoUri ?? "";
  const stillWaiting = and(eq(draftPages.id, page.id), eq(draftPages.photoUri, photoUri));
  const noPhoto = { photoUri: null, photoName: null };
  const engine = await tools.loadEngine();
  try {
    const photo = await tools.openPhoto(photoUri, page.photoName ?? "");
    // A turn asked for while a new page waited is kept; one that suited a replaced photo is not.
    const turn = page.sourceUri ? { quarterTurns: 0 } : {};
    const look = { docType: draft.docType, filter: page.filter, quarterTurns: page.quarterTurns, ...turn };
    const { sourceUri, corners, blurred, preview } = await engine.takeIn(photo, addFile, {
      look,
      longSide: PREVIEW_SIDE
    });
    const { previewKey } = keysOf({ ...look, sourceUri, corners }, draft);
    const shown = preview && { previewKey, ...(await addPreview(core, engine, preview, addFile)) };
    const taken = { ...noPhoto, sourceUri, corners, blurred, previewKey: null, imageKey: null };
    await core.db.write((sql) =>
      sql
        .update(draftPages)
        .set({ ...taken, ...turn, ...shown })
        .where(stillWaiting)
    );
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    await core.db.write((sql) =>
      page.sourceUri
        ? sql.update(draftPages).set(noPhoto).where(stillWaiting)
        : sql.delete(draftPages).where(stillWaiting)
    );
    throw new RefusedPhoto(error.message);
  }
}

async function addPreview(core: Core, engine: ScanEngine, preview: EncodedImage, addFile: AddFile) {
  const previewUri = await addFile(preview.bytes, preview.extension);
  const thumbnail = await engine.thumbnail(core.files, previewUri, THUMBNAIL_SIDE);
  return { previewUri, thumbnailUri: await addFile(thumbnail.bytes, thumbnail.extension) };
}
