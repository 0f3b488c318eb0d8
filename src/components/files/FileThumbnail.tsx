import { Image, StyleSheet, View } from "react-native";

import { themedStyles } from "../../hooks/useColors";
import { useFileUrl } from "../../hooks/useFileUrl";
import type { StoredFile } from "../../services/database/schema";
import { mediumOf, type Medium } from "../../services/files/fileLabels";
import { radius } from "../../theme/metrics";
import { Icon, type IconName } from "../Icon";

type Props = {
  file: Pick<StoredFile, "uri" | "mime" | "thumbnailUri">;
  size?: number;
  /** Takes the width it is given, at the height of `size`. */
  wide?: boolean;
};

export const MEDIUM_ICONS: Record<Medium, IconName> = {
  image: "image-outline",
  pdf: "document-text-outline",
  audio: "musical-notes-outline",
  other: "document-outline"
};

export function FileThumbnail({ file, size = 48, wide = false }: Props) {
  const styles = useStyles();
  const url = useFileUrl(file.thumbnailUri);
  return (
    <View aria-hidden style={[styles.frame, { height: size }, !wide && { width: size }]}>
      {url ? (
        <Image source={{ uri: url }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={MEDIUM_ICONS[mediumOf(file)]} size={Math.min(40, size / 2)} tone="gold" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field
  }
}));
