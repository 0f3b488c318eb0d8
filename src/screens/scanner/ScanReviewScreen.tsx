import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button, IconButton } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { Icon } from "../../components/Icon";
import { Inline, Stack } from "../../components/Layout";
import { Menu } from "../../components/Menu";
import { Page } from "../../components/Page";
import { detailsCaption, DetailsSheet } from "../../components/scanner/DetailsSheet";
import { FilterChips } from "../../components/scanner/FilterChips";
import { NoScan } from "../../components/scanner/NoScan";
import { PageAdvice } from "../../components/scanner/PageAdvice";
import { PagePager, PageSwitcher } from "../../components/scanner/PagePager";
import { PageStage } from "../../components/scanner/PageStage";
import { PageZoom } from "../../components/scanner/PageZoom";
import { SaveProgressDialog } from "../../components/scanner/SaveProgressDialog";
import { Tool } from "../../components/scanner/Tool";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { chooseFromGallery, receivePhotos } from "../../hooks/scanner/arrivingPhotos";
import { deletePage } from "../../hooks/scanner/pageActions";
import { useDraftWork } from "../../hooks/scanner/useDraftWork";
import { useSaveScan } from "../../hooks/scanner/useSaveScan";
import { useScanFlow } from "../../hooks/scanner/useScanFlow";
import { useColors } from "../../hooks/useColors";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import type { DraftPage } from "../../services/database/schema";
import { filterAllPages, turnPage } from "../../services/scanner/draftEdits";
import { hasPreview, isFinished, nameOf, readDraft, type Draft } from "../../services/scanner/drafts";
import { space } from "../../theme/metrics";

export function ScanReviewScreen({ navigation, route }: ScreenProps<"ScanReview">) {
  const { draftId = "", page: number } = route.params ?? {};
  const core = useCore();
  const colors = useColors();
  const query = useQuery(readDraft, draftId);
  const draft = query.data;
  const pages = draft?.pages ?? [];
  const index = Math.max(0, Math.min(pages.length, Math.trunc(Number(number)) || 1) - 1);
  const setIndex = (next: number) => navigation.setParams({ page: String(next + 1) });
  const page = pages[index];
  const flow = useScanFlow(draftId);
  const saving = useSaveScan(flow.finish);
  const failure = useDraftWork(draft, page?.id);
  const [open, setOpen] = useState<"details" | "replace" | "zoom">();
  const close = () => setOpen(undefined);

  if (!draft) return <NoScan title="Review" query={query} message="This scan has been saved or discarded" />;

  const retake = ({ id }: DraftPage) => navigation.push("Scanner", { draftId, replacing: id });

  async function replaceFromGallery({ id }: DraftPage) {
    const target = { draftId, replacing: id };
    const photos = await chooseFromGallery(core, target, pages.length);
    await receivePhotos(core, target, async () => photos);
  }

  const switcher = <PageSwitcher index={index} count={pages.length} onChange={setIndex} />;
  return (
    <Page
      title={draft.fileId ? "Edit scan" : "Review"}
      scroll={false}
      actions={
        pages.length > 1 && (
          <IconButton
            label="Reorder pages"
            icon="grid-outline"
            onPress={() => navigation.push("ScanArrange", { draftId, pageId: page?.id })}
          />
        )
      }
      footer={
        page && (
          <Inline gap="md">
            <Touchable
              aria-label={`Scan details: ${nameOf(draft)}, ${detailsCaption(draft)}`}
              onPress={() => setOpen("details")}
              style={styles.details}
            >
              <View style={styles.words}>
                <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {nameOf(draft)}
                </Text>
                <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {detailsCaption(draft)}
                </Text>
              </View>
              <Icon name="create-outline" size={20} tone="accentText" />
            </Touchable>
            <Button label="Save" onPress={() => saving.save(draftId)} style={styles.save} />
          </Inline>
        )
      }
    >
      {page ? (
        <>
          <Stack grow>
            <PagePager
              pages={pages}
              index={index}
              onChange={setIndex}
              renderPage={(shown, inView) => (
                <PageStage
                  path={pictureOf(draft, shown)}
                  label={`Page ${pages.indexOf(shown) + 1}`}
                  inView={inView}
                  onZoom={() => setOpen("zoom")}
                >
                  {!failure && !hasPreview(draft, shown) && (
                    <ActivityIndicator
                      aria-label="Preparing the page"
                      size="large"
                      color={colors.accentText}
                      style={styles.busy}
                    />
                  )}
                </PageStage>
              )}
            />
            <View style={styles.advice}>
              <PageAdvice failure={failure} page={page} index={index} onRetake={retake} />
            </View>
          </Stack>
          <Stack gap="xs" style={styles.controls}>
            <Inline spread style={styles.paging}>
              {pages.length > 1 && switcher}
              {pages.some((other) => other.filter !== page.filter) && (
                <Chip
                  label="Apply to all"
                  icon="copy-outline"
                  onPress={() => filterAllPages(core, draftId, page.filter)}
                />
              )}
            </Inline>
            <FilterChips draft={draft} page={page} />
            <Inline gap="xs">
              <Tool
                label="Crop"
                icon="crop-outline"
                disabled={page.photoUri !== null}
                onPress={() => navigation.push("ScanCrop", { draftId, pageId: page.id })}
              />
              <Tool label="Rotate" icon="refresh-outline" onPress={() => turnPage(core, page)} />
              <Tool label="Replace" icon="camera-reverse-outline" onPress={() => setOpen("replace")} />
              <Tool label="Delete" icon="trash-outline" onPress={() => deletePage(core, page, index)} />
              <Tool label="Add page" icon="add-circle-outline" onPress={() => flow.goTo("Scanner")} />
            </Inline>
          </Stack>
        </>
      ) : (
        <EmptyState
          icon="scan-outline"
          title="No pages yet"
          action={{ label: "Add page", onPress: () => flow.goTo("Scanner") }}
        />
      )}
      {open === "details" && <DetailsSheet draft={draft} onSave={() => saving.save(draftId)} onClose={close} />}
      {open === "replace" && page && (
        <Menu
          title={`Replace page ${index + 1}`}
          onClose={close}
          items={[
            { label: "Take a photo", icon: "camera-outline", onPress: () => retake(page) },
            { label: "Choose from gallery", icon: "images-outline", onPress: () => replaceFromGallery(page) }
          ]}
        />
      )}
      {open === "zoom" && page && (
        <PageZoom
          path={pictureOf(draft, page)}
          shape={isFinished(draft, page) ? page : { width: 750, height: 1000 }}
          label={`Page ${index + 1}`}
          switcher={pages.length > 1 && switcher}
          onClose={close}
        />
      )}
      <SaveProgressDialog saving={saving} />
    </Page>
  );
}

/** Once it is ready, the very picture that will be saved. */
function pictureOf(draft: Draft, page: DraftPage) {
  return isFinished(draft, page) ? page.imageUri : page.previewUri;
}

const styles = StyleSheet.create({
  busy: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  advice: { position: "absolute", top: space.sm, start: space.xl, end: space.xl },
  controls: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  paging: { minHeight: space.sm },
  details: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flexShrink: 1 },
  save: { minWidth: 96 }
});
