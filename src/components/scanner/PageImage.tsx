import { useState } from "react";
import { Image, StyleSheet, View, type ImageResizeMode } from "react-native";

import { useFileUrl } from "../../hooks/useFileUrl";
import { Text } from "../Text";

type Props = { path: string | null; label?: string; fit?: ImageResizeMode };

/** Fills its parent. When the path changes, the old picture stays until the new one has loaded. */
export function PageImage({ path, label, fit = "contain" }: Props) {
  const url = useFileUrl(path);
  const [loaded, setLoaded] = useState<string>();
  if (path && url === null) {
    return (
      <View style={styles.missing}>
        {label && <Text variant="caption">This picture is missing from the device.</Text>}
      </View>
    );
  }
  return (
    <View
      {...(label && loaded ? { accessible: true, role: "img", "aria-label": label } : { "aria-hidden": true })}
      style={StyleSheet.absoluteFill}
    >
      {[...new Set([loaded, url])].map((uri) => uri && <Layer key={uri} uri={uri} fit={fit} onLoad={setLoaded} />)}
    </View>
  );
}

function Layer({ uri, fit, onLoad }: { uri: string; fit: ImageResizeMode; onLoad(uri: string): void }) {
  // In a browser a new handler loads the address again, and the old picture's address is no longer valid.
  const [handleLoad] = useState(() => () => onLoad(uri));
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode={fit}
      fadeDuration={0}
      onLoad={handleLoad}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  missing: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" }
});
