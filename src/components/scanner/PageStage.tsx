import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { themedStyles } from "../../hooks/useColors";
import { radius, space } from "../../theme/metrics";
import { Touchable } from "../Touchable";
import { PageImage } from "./PageImage";

type Props = PropsWithChildren<{ path: string | null; label: string; inView: boolean; onZoom(): void }>;

/** One page in a pager, on a ground that shows where white paper ends. A tap zooms. */
export function PageStage({ path, label, inView, onZoom, children }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden={!inView} style={styles.stage}>
      <View style={styles.page}>
        <PageImage path={path} label={label} />
      </View>
      {inView && <Touchable aria-label="Zoom in on the page" onPress={onZoom} style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, marginHorizontal: space.lg, borderRadius: radius.lg, backgroundColor: colors.field },
  page: { flex: 1, margin: space.md }
}));
