import { useRef } from "react";
import { ScrollView, View } from "react-native";

import { themedStyles } from "../../hooks/useColors";
import type { DraftPage } from "../../services/database/schema";
import { radius, space } from "../../theme/metrics";
import { Touchable } from "../Touchable";
import { PageTile, tileLabel } from "./PageTile";

type StripProps = { pages: DraftPage[]; awaited: number; onOpen(index: number): unknown };

const TILE = { width: 46, height: 60 };
const AWAITED = { photoUri: null, previewKey: null, thumbnailUri: null, blurred: false };

export function Shutter({ disabled, onPress }: { disabled: boolean; onPress(): unknown }) {
  const styles = useStyles();
  return (
    <Touchable aria-label="Take photo" disabled={disabled} onPress={onPress} style={styles.ring}>
      <View style={styles.disc} />
    </Touchable>
  );
}

/** The pages so far and a place for each one `awaited` from the camera, with the newest kept in view. */
export function PageStrip({ pages, awaited, onOpen }: StripProps) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {pages.map((page, index) => (
        <Touchable key={page.id} aria-label={tileLabel(page, index)} onPress={() => onOpen(index)}>
          <PageTile page={page} index={index} size={TILE} />
        </Touchable>
      ))}
      {Array.from({ length: awaited }, (_, offset) => pages.length + offset).map((index) => (
        <View key={index} accessible role="progressbar" aria-label={tileLabel(AWAITED, index)}>
          <PageTile page={AWAITED} index={index} size={TILE} />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.accentText
  },
  disc: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.accentFill },
  strip: { flex: 1 },
  tiles: { gap: space.sm }
}));
