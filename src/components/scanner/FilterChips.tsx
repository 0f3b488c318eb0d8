import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";

import { FILTER_NAMES, useFilterPreviews } from "../../hooks/scanner/useFilterPreviews";
import { themedStyles } from "../../hooks/useColors";
import { useCore } from "../../hooks/useCore";
import type { DraftPage } from "../../services/database/schema";
import { changePage } from "../../services/scanner/draftEdits";
import type { Draft } from "../../services/scanner/drafts";
import type { PageFilter } from "../../services/scanner/engine";
import { radius, space } from "../../theme/metrics";
import { Inline } from "../Layout";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

export function FilterChips({ draft, page }: { draft: Draft; page: DraftPage }) {
  const core = useCore();
  const styles = useStyles();
  const previews = useFilterPreviews(draft, page);
  // Shown as chosen from the tap until the page's record is read again.
  const [tapped, setTapped] = useState<{ page: DraftPage; filter: PageFilter }>();
  const chosen = tapped?.page === page ? tapped.filter : page.filter;

  function choose(filter: PageFilter) {
    setTapped({ page, filter });
    return changePage(core, page, { filter }).catch((error: unknown) => {
      setTapped(undefined);
      throw error;
    });
  }

  return (
    <Inline role="radiogroup" aria-label="Filter" style={styles.row}>
      {(Object.keys(FILTER_NAMES) as PageFilter[]).map((filter) => {
        const selected = filter === chosen;
        const uri = previews[filter];
        return (
          <Touchable
            key={filter}
            role="radio"
            aria-checked={selected}
            onPress={() => choose(filter)}
            style={styles.chip}
          >
            <View aria-hidden style={styles.picture}>
              {uri && <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
              <View style={[styles.rim, selected && styles.selected]} />
            </View>
            <Text
              variant="tiny"
              tone={selected ? "accentText" : "muted"}
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {FILTER_NAMES[filter]}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { alignItems: "flex-start", justifyContent: "center" },
  chip: { flex: 1, maxWidth: 112, gap: space.xs },
  picture: { height: 48, overflow: "hidden", borderRadius: radius.md, backgroundColor: colors.field },
  rim: { ...StyleSheet.absoluteFill, borderRadius: radius.md, borderWidth: 1, borderColor: colors.hairline },
  selected: { borderWidth: 3, borderColor: colors.accentText },
  name: { textAlign: "center" }
}));
