import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useSettings } from "../../hooks/useSettings";
import { adSlotFor } from "../../platform/ads";
import { loadBanner } from "../../services/ads/adRules";
import type { AdConsent } from "../../services/ads/adSlot";

/** Takes no room until a banner has loaded under the present consent. */
export function AdBanner() {
  const consent = useSettings((settings) => settings.adConsent);
  const [loaded, setLoaded] = useState<{ consent: AdConsent; banner: ReactElement | null }>();

  useEffect(() => {
    let current = true;
    void loadBanner(adSlotFor(consent)).then((banner) => current && setLoaded({ consent, banner }));
    return () => void (current = false);
  }, [consent]);

  if (loaded?.consent !== consent || !loaded.banner) return null;
  return (
    <View role="region" aria-label="Advertisement" style={styles.slot}>
      {loaded.banner}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { alignItems: "center" } });
