import { useState } from "react";
import { Image, StyleSheet } from "react-native";

import { outgoing } from "../../hooks/files/fileActions";
import { useFileUrl } from "../../hooks/useFileUrl";
import { openInAnotherApp } from "../../platform/fileViewer";
import { canShowPdf, PdfView } from "../../platform/PdfView";
import type { StoredFile } from "../../services/database/schema";
import { mediumOf } from "../../services/files/fileLabels";
import { space } from "../../theme/metrics";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import { MEDIUM_ICONS } from "./FileThumbnail";
import { SoundPlayer } from "./SoundPlayer";

export function FilePreview({ file }: { file: StoredFile }) {
  const url = useFileUrl(file.uri);
  const [undrawable, setUndrawable] = useState(false);
  const medium = mediumOf(file);

  if (url === undefined) return null;
  if (url === null) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This file is missing from the device"
        message="Restore a backup to bring it back, or delete it from the menu above."
      />
    );
  }
  if (medium === "pdf" && canShowPdf()) return <PdfView url={url} name={file.name} />;
  if (medium === "audio") {
    return (
      <Card style={styles.player}>
        <SoundPlayer file={file} />
      </Card>
    );
  }
  if (medium === "image" && !undrawable) {
    return (
      <Image
        accessible
        aria-label={file.name}
        source={{ uri: url }}
        resizeMode="contain"
        resizeMethod="resize"
        onError={() => setUndrawable(true)}
        style={styles.picture}
      />
    );
  }
  return (
    <EmptyState
      icon={MEDIUM_ICONS[medium]}
      title="This file opens in another app"
      action={{ label: "Open", onPress: () => openInAnotherApp(outgoing(file)) }}
    />
  );
}

const styles = StyleSheet.create({ player: { margin: space.lg }, picture: { flex: 1, margin: space.sm } });
