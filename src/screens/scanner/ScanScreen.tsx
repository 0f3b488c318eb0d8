import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "../../components/Button";
import { FileMenuButton } from "../../components/files/FileMenuButton";
import { Inline } from "../../components/Layout";
import { Menu } from "../../components/Menu";
import { Page } from "../../components/Page";
import { ScanTextPanel } from "../../components/recognition/ScanTextPanel";
import { NoScan } from "../../components/scanner/NoScan";
import { PagePager, PageSwitcher } from "../../components/scanner/PagePager";
import { PageStage } from "../../components/scanner/PageStage";
import { PageZoom } from "../../components/scanner/PageZoom";
import { UnfinishedScan } from "../../components/scanner/UnfinishedScan";
import { shareScan } from "../../hooks/scanner/shareScan";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { shareFile } from "../../platform/sharing";
import { fileCaption } from "../../services/files/fileLabels";
import { reopenScan } from "../../services/scanner/draftLifecycle";
import { outgoingPage } from "../../services/scanner/outgoingScan";
import { formatOf, readScan } from "../../services/scanner/savedScans";
import { space } from "../../theme/metrics";

const SHARE_OF_SCREEN = 0.58;

export function ScanScreen({ navigation, route }: ScreenProps<"Scan">) {
  const id = route.params?.id ?? "";
  const core = useCore();
  const today = useToday();
  const { height } = useWindowDimensions();
  const query = useQuery(readScan, id);
  const [wanted, setIndex] = useState(0);
  const [open, setOpen] = useState<"share" | "zoom">();
  const close = () => setOpen(undefined);

  if (!query.data) return <NoScan title="Scan" query={query} message="This scan has been deleted" />;
  const { file, pages } = query.data;
  const index = Math.min(wanted, pages.length - 1);
  const page = pages[index];
  const isManyImages = formatOf(file) === "images" && pages.length > 1;
  const switcher = pages.length > 1 && <PageSwitcher index={index} count={pages.length} onChange={setIndex} />;
  const edit = (draftId: string) => navigation.navigate("ScanReview", { draftId });
  const sharePage = () => page && shareFile(outgoingPage(file, page));

  return (
    <Page
      title={file.name}
      subtitle={fileCaption(file, today)}
      actions={
        <FileMenuButton
          file={file}
          label="Scan options"
          extra={[
            { label: "Share this page as an image", icon: "image-outline", onPress: sharePage },
            {
              label: "Merge with other scans",
              icon: "git-merge-outline",
              onPress: () => navigation.navigate("ScanMerge", { id })
            }
          ]}
          onDeleted={navigation.goBack}
        />
      }
      footer={
        <Inline>
          <Button
            label="Edit"
            icon="create-outline"
            variant="secondary"
            onPress={async () => edit(await reopenScan(core, id))}
            style={styles.half}
          />
          <Button
            label="Share"
            icon="share-outline"
            onPress={() => (isManyImages ? setOpen("share") : shareScan(core, file))}
            style={styles.half}
          />
        </Inline>
      }
    >
      <UnfinishedScan fileId={id} onContinue={edit} />
      {page && (
        <View>
          <View style={[styles.pager, { height: height * SHARE_OF_SCREEN }]}>
            <PagePager
              pages={pages}
              index={index}
              onChange={setIndex}
              renderPage={(shown, inView) => (
                <PageStage
                  path={shown.imageUri}
                  label={`Page ${shown.position + 1}`}
                  inView={inView}
                  onZoom={() => setOpen("zoom")}
                />
              )}
            />
          </View>
          {switcher}
        </View>
      )}
      <ScanTextPanel fileId={id} />
      {open === "zoom" && page && (
        <PageZoom path={page.imageUri} shape={page} label={`Page ${index + 1}`} switcher={switcher} onClose={close} />
      )}
      {open === "share" && (
        <Menu
          title="Share"
          onClose={close}
          items={[
            { label: `Page ${index + 1} only`, icon: "image-outline", onPress: sharePage },
            { label: "All pages as one zip", icon: "archive-outline", onPress: () => shareScan(core, file) }
          ]}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ pager: { marginHorizontal: -space.lg }, half: { flex: 1 } });
