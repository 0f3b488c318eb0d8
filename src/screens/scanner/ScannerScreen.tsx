import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, IconButton } from "../../components/Button";
import { Chip, ChipRow } from "../../components/Chip";
import { Inline } from "../../components/Layout";
import { Page } from "../../components/Page";
import { PageStrip, Shutter } from "../../components/scanner/CaptureControls";
import { DOC_TYPES } from "../../components/scanner/DetailsSheet";
import { PageAdvice } from "../../components/scanner/PageAdvice";
import { SaveProgressDialog } from "../../components/scanner/SaveProgressDialog";
import { Tool } from "../../components/scanner/Tool";
import { UnfinishedScan } from "../../components/scanner/UnfinishedScan";
import { Viewfinder } from "../../components/scanner/Viewfinder";
import { Text } from "../../components/Text";
import { attempt } from "../../hooks/feedback";
import { chooseFromGallery, photosArrived, receivePhotos, roomFor } from "../../hooks/scanner/arrivingPhotos";
import { useAwaitedPages } from "../../hooks/scanner/useAwaitedPages";
import { useCameraDraft } from "../../hooks/scanner/useCameraDraft";
import { useDraftWork } from "../../hooks/scanner/useDraftWork";
import { useSaveScan } from "../../hooks/scanner/useSaveScan";
import { useScanFlow } from "../../hooks/scanner/useScanFlow";
import { useCore } from "../../hooks/useCore";
import type { ScreenProps } from "../../navigation/routes";
import { changeDetails } from "../../services/scanner/draftEdits";
import { leaveDraft } from "../../services/scanner/draftLifecycle";
import type { Draft } from "../../services/scanner/drafts";
import { countOf } from "../../services/text";
import { space } from "../../theme/metrics";
import type { Camera, CameraStatus } from "../../types/camera";

export function ScannerScreen({ navigation, route: { params = {} } }: ScreenProps<"Scanner">) {
  const core = useCore();
  const draft = useCameraDraft(params);
  const flow = useScanFlow(params.draftId);
  const saving = useSaveScan(flow.finish);
  // A shot or a batch from the gallery is made safe first, and pages are prepared afterwards.
  const [copying, setCopying] = useState(false);
  const pages = draft?.pages ?? [];
  const { awaited, awaitPage } = useAwaitedPages(pages.length);
  const failure = useDraftWork(copying || awaited > 0 ? null : draft);
  const focused = useIsFocused();
  const camera = useRef<Camera>(null);
  const [status, setStatus] = useState<CameraStatus>({ state: "starting" });
  const [torch, setTorch] = useState(false);
  const [retaking, setRetaking] = useState(params.replacing);
  // Review opens on the first page taken since the camera was last in view.
  const [firstNew, setFirstNew] = useState<number>();
  if (!focused && status.state === "ready") {
    setStatus({ state: "starting" });
    setFirstNew(undefined);
  }

  const retakeIndex = pages.findIndex((page) => page.id === retaking);
  const nextIndex = retakeIndex < 0 ? pages.length : retakeIndex;
  const target = draft && { draftId: draft.id, replacing: retakeIndex < 0 ? undefined : retaking };

  async function shoot() {
    const { current } = camera;
    if (!target || !current) return;
    roomFor(target, pages.length);
    setFirstNew(firstNew ?? nextIndex);
    setRetaking(undefined);
    const arrival = receivePhotos(core, target, async () => [await current.takePhoto()]);
    await (target.replacing ? arrival : awaitPage(arrival));
    if (params.replacing) flow.goTo("ScanReview");
  }

  async function pickFromGallery() {
    const photos = target && (await chooseFromGallery(core, target, pages.length));
    if (!target || !photos?.length) return;
    setRetaking(undefined);
    setCopying(photos.length > 1);
    await attempt(() => receivePhotos(core, target, async () => photos));
    setCopying(false);
    flow.goTo("ScanReview", nextIndex);
  }

  async function review(index: number) {
    await photosArrived();
    flow.goTo("ScanReview", index);
  }

  async function resume(draftId: string) {
    if (draft) await leaveDraft(core, draft.id);
    navigation.setParams({ draftId });
    navigation.push("ScanReview", { draftId });
  }

  return (
    <Page
      title={retakeIndex < 0 ? "Scan" : `Retake page ${retakeIndex + 1}`}
      scroll={false}
      actions={
        status.state === "ready" &&
        status.hasTorch && (
          <IconButton
            role="switch"
            label="Torch"
            aria-checked={torch}
            icon={torch ? "flash" : "flash-off-outline"}
            tone={torch ? "gold" : "text"}
            onPress={() => setTorch(!torch)}
          />
        )
      }
      toolbar={
        <ChipRow>
          <Inline role="radiogroup" aria-label="Type">
            {DOC_TYPES.map(({ value: docType, label }) => (
              <Chip
                key={docType}
                role="radio"
                label={label}
                selected={docType === (draft?.docType ?? params.docType ?? "document")}
                disabled={!draft}
                onPress={() => draft && changeDetails(core, draft.id, { docType })}
              />
            ))}
          </Inline>
        </ChipRow>
      }
    >
      <Viewfinder
        ref={camera}
        active={focused}
        torch={torch}
        status={draft ? status : { state: "starting" }}
        onStatus={setStatus}
        onGallery={pickFromGallery}
      >
        {draft && pages.length === 0 && <UnfinishedScan exceptId={draft.id} onContinue={resume} />}
        <PageAdvice
          failure={failure}
          page={retakeIndex < 0 ? pages.findLast((page) => page.blurred) : undefined}
          index={pages.findLastIndex((page) => page.blurred)}
          onRetake={(page) => setRetaking(page.id)}
        />
      </Viewfinder>
      <Inline style={styles.pages}>
        {draft && retakeIndex < 0 && pages.length + awaited > 0 ? (
          <>
            <PageStrip pages={pages} awaited={awaited} onOpen={review} />
            <Button
              label={`Review (${pages.length})`}
              aria-label={`Review ${countOf(pages.length, "page")}`}
              variant="secondary"
              disabled={pages.length === 0}
              onPress={() => review(firstNew ?? 0)}
              style={styles.review}
            />
          </>
        ) : (
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1.4} style={styles.hint}>
            {status.state === "denied" || status.state === "unavailable" ? "" : hintFor(draft, retakeIndex)}
          </Text>
        )}
      </Inline>
      <Inline style={styles.controls}>
        <View style={styles.side}>
          <Tool label="Gallery" icon="images-outline" disabled={!draft} onPress={pickFromGallery} />
          {retakeIndex >= 0 ? (
            <Tool
              label="Cancel"
              icon="close"
              onPress={() => (params.replacing ? navigation.goBack() : setRetaking(undefined))}
            />
          ) : (
            <Tool
              label="Retake"
              icon="camera-reverse-outline"
              disabled={pages.length === 0}
              onPress={() => setRetaking(pages.at(-1)?.id)}
            />
          )}
        </View>
        <Shutter disabled={!draft || status.state !== "ready"} onPress={shoot} />
        <View style={styles.side}>
          <Button
            label="Save"
            disabled={pages.length === 0}
            onPress={() => draft && saving.save(draft.id)}
            style={styles.save}
          />
        </View>
      </Inline>
      <SaveProgressDialog saving={saving} />
    </Page>
  );
}

function hintFor(draft: Draft | null, retakeIndex: number) {
  if (retakeIndex >= 0) return `The next photo replaces page ${retakeIndex + 1}.`;
  if (draft?.docType === "idCard") return "Take the front of the card, then the back.";
  return "Fit the whole page in view. We'll find its edges.";
}

const styles = StyleSheet.create({
  pages: { minHeight: 76, paddingHorizontal: space.lg },
  review: { minWidth: 112, paddingHorizontal: space.sm },
  hint: { flex: 1, textAlign: "center" },
  controls: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  side: { flex: 1, flexDirection: "row", justifyContent: "flex-end" },
  save: { flex: 1, maxWidth: 112, paddingHorizontal: space.sm }
});
