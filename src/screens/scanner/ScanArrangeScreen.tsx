import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { Inline } from "../../components/Layout";
import { Page } from "../../components/Page";
import { Measured } from "../../components/scanner/Measured";
import { NoScan } from "../../components/scanner/NoScan";
import { PageGrid } from "../../components/scanner/PageGrid";
import { Tool } from "../../components/scanner/Tool";
import { deletePage } from "../../hooks/scanner/pageActions";
import { useDraftWork } from "../../hooks/scanner/useDraftWork";
import { useScanFlow } from "../../hooks/scanner/useScanFlow";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { movePage } from "../../services/scanner/draftEdits";
import { hasPreview, readDraft } from "../../services/scanner/drafts";
import { space } from "../../theme/metrics";

export function ScanArrangeScreen({ navigation, route }: ScreenProps<"ScanArrange">) {
  const { draftId = "", pageId } = route.params ?? {};
  const core = useCore();
  const flow = useScanFlow(draftId);
  const query = useQuery(readDraft, draftId);
  const draft = query.data;
  const [selectedId, setSelectedId] = useState(pageId);
  // Only missing thumbnails are worth the thread while pages are being dragged.
  useDraftWork(draft?.pages.some((page) => !hasPreview(draft, page)) ? draft : null);
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const pages = draft?.pages ?? [];
  const index = Math.max(
    0,
    pages.findIndex(({ id }) => id === selectedId)
  );
  const selected = pages[index];
  if (!selected) return <NoScan title="Reorder pages" query={query} message="There are no pages to reorder" />;

  function step(by: number) {
    setSelectedId(selected?.id);
    return selected && movePage(core, selected, index + by);
  }

  return (
    <Page
      title="Reorder pages"
      subtitle="Drag a page, or tap it and use the arrows."
      scroll={false}
      footer={
        <Inline>
          <Tool label="Earlier" icon="arrow-back" disabled={index === 0} onPress={() => step(-1)} />
          <Tool label="Later" icon="arrow-forward" disabled={index === pages.length - 1} onPress={() => step(1)} />
          <Tool
            label="Delete"
            icon="trash-outline"
            disabled={pages.length === 1}
            onPress={() => deletePage(core, selected, index)}
          />
          <Button label="Done" onPress={() => flow.goTo("ScanReview", index)} style={styles.done} />
        </Inline>
      }
    >
      <Measured style={styles.grid}>
        {(room) => (
          <PageGrid
            pages={pages}
            room={room}
            selectedId={selected.id}
            onSelect={(page) => setSelectedId(page.id)}
            onMove={(page, to) => movePage(core, page, to)}
          />
        )}
      </Measured>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: space.md, marginVertical: space.xs },
  done: { minWidth: 96 }
});
