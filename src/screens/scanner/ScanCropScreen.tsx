import { useEffect, useState } from "react";
import { Image, StyleSheet } from "react-native";

import { Button, IconButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Inline, Stack } from "../../components/Layout";
import { Page } from "../../components/Page";
import { CornerEditor } from "../../components/scanner/CornerEditor";
import type { Size } from "../../components/scanner/Measured";
import { NoScan } from "../../components/scanner/NoScan";
import { ARROWS } from "../../components/scanner/PageZoom";
import { Tool } from "../../components/scanner/Tool";
import { Text } from "../../components/Text";
import { showNotice } from "../../hooks/feedback";
import { scanTools } from "../../hooks/scanner/scanTools";
import { useScanFlow } from "../../hooks/scanner/useScanFlow";
import { useCore } from "../../hooks/useCore";
import { useFileUrl } from "../../hooks/useFileUrl";
import { useDiscardGuard, useForm } from "../../hooks/useForm";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import type { DraftPage } from "../../services/database/schema";
import { cropOf, moveHandle, WHOLE_IMAGE, type Handle } from "../../services/scanner/cropHandles";
import { changePage } from "../../services/scanner/draftEdits";
import { readDraft } from "../../services/scanner/drafts";
import { space } from "../../theme/metrics";

const ARROW_STEP = 0.005;

export function ScanCropScreen({ navigation, route }: ScreenProps<"ScanCrop">) {
  const { draftId = "", pageId } = route.params ?? {};
  const query = useQuery(readDraft, draftId);
  const page = query.data?.pages.find(({ id }) => id === pageId);
  // A drag near the screen's edge must move a corner, not go back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  if (!page?.sourceUri) return <NoScan title="Crop" query={query} message="This page is no longer here" />;
  return <Crop page={page} sourceUri={page.sourceUri} />;
}

function Crop({ page, sourceUri }: { page: DraftPage; sourceUri: string }) {
  const core = useCore();
  const flow = useScanFlow(page.draftId);
  const url = useFileUrl(sourceUri);
  const [photo, setPhoto] = useState<Size>();
  const [found, setFound] = useState(page.corners ?? WHOLE_IMAGE);
  const [selected, setSelected] = useState<Handle | null>(null);
  const form = useForm({ quad: found });
  const { quad } = form.values;
  useDiscardGuard(form);

  useEffect(() => {
    if (url)
      Image.getSize(
        url,
        (width, height) => setPhoto({ width, height }),
        () => {}
      );
  }, [url]);

  async function detectAgain() {
    const corners = await (await scanTools.loadEngine()).detect(core.files, sourceUri);
    if (!corners) return showNotice("No page edges were found. Drag the corners to where they are.");
    setFound(corners);
    form.change({ quad: corners });
  }

  async function done() {
    const saved = await form.finish(async () => form.dirty && changePage(core, page, { corners: cropOf(quad) }));
    if (saved) flow.goTo("ScanReview");
  }

  return (
    <Page
      title="Crop"
      scroll={false}
      footer={
        <Inline>
          <Tool label="Detect again" icon="scan-outline" onPress={detectAgain} />
          <Tool label="Whole image" icon="expand-outline" onPress={() => form.change({ quad: WHOLE_IMAGE })} />
          <Button label="Done" onPress={done} style={styles.done} />
        </Inline>
      }
    >
      {url === null ? (
        <EmptyState icon="image-outline" title="This page's photo is missing" message="Replace the page to crop it." />
      ) : (
        <Stack grow>
          {url && photo && (
            <CornerEditor
              {...{ url, photo, quad, found, selected }}
              onSelect={setSelected}
              onChange={(next) => form.change({ quad: next })}
            />
          )}
        </Stack>
      )}
      <Inline gap="xs" style={styles.arrows}>
        <Text
          variant="small"
          tone="muted"
          maxFontSizeMultiplier={1.3}
          style={[styles.hint, !selected && styles.centred]}
        >
          {selected?.name ?? "Drag a corner or an edge, or tap one to use arrows."}
        </Text>
        {selected &&
          ARROWS.map(({ by: [x, y], ...button }) => (
            <IconButton
              key={button.label}
              {...button}
              onPress={() => form.change({ quad: moveHandle(quad, selected, [x * ARROW_STEP, y * ARROW_STEP]) })}
            />
          ))}
      </Inline>
    </Page>
  );
}

const styles = StyleSheet.create({
  arrows: { height: 56, paddingHorizontal: space.lg },
  hint: { flex: 1 },
  centred: { textAlign: "center" },
  done: { flex: 1 }
});
