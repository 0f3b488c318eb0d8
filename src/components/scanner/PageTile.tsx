import { ActivityIndicator, StyleSheet, View } from "react-native";

import { themedStyles, useColors } from "../../hooks/useColors";
import type { DraftPage } from "../../services/database/schema";
import { radius } from "../../theme/metrics";
import { Icon } from "../Icon";
import { Text } from "../Text";
import type { Size } from "./Measured";
import { PageImage } from "./PageImage";

type TilePage = Pick<DraftPage, "photoUri" | "previewKey" | "thumbnailUri" | "blurred">;
type Props = { page: TilePage; index: number; size: Size; selected?: boolean };

/** A page's numbered thumbnail. The control around it carries `tileLabel`. */
export function PageTile({ page, index, size, selected }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.tile, size]}>
      <PageImage path={page.thumbnailUri} />
      {isPreparing(page) && <ActivityIndicator color={colors.accentText} />}
      <View style={[styles.rim, selected && styles.selected]} />
      <View style={styles.badge}>
        <Text variant="tiny" tone="onFill" maxFontSizeMultiplier={1.3}>
          {index + 1}
        </Text>
        {page.blurred && <Icon name="alert-circle" size={12} tone="onFill" />}
      </View>
    </View>
  );
}

export function tileLabel(page: TilePage, index: number) {
  return `Page ${index + 1}${isPreparing(page) ? ", preparing" : page.blurred ? ", blurred" : ""}`;
}

function isPreparing(page: TilePage) {
  return page.photoUri !== null || page.previewKey === null;
}

const useStyles = themedStyles((colors) => ({
  tile: { justifyContent: "center", overflow: "hidden", borderRadius: radius.sm, backgroundColor: colors.field },
  rim: { ...StyleSheet.absoluteFill, borderRadius: radius.sm, borderWidth: 1, borderColor: colors.hairline },
  selected: { borderWidth: 3, borderColor: colors.accentText },
  badge: {
    position: "absolute",
    start: 4,
    bottom: 4,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill
  }
}));
