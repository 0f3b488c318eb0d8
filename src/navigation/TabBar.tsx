import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";

import { Icon } from "../components/Icon";
import { Text } from "../components/Text";
import { Touchable } from "../components/Touchable";
import { themedStyles } from "../hooks/useColors";
import { MAX_CONTENT_WIDTH, radius, space } from "../theme/metrics";
import { tabRoutes, type TabParams } from "./routes/tabs";

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const tone = selected ? "accentText" : "muted";
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, selected && styles.selected]}>
                <Icon name={tabRoutes[name as keyof TabParams].icon} tone={tone} />
              </View>
              <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { alignItems: "center", borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  tabs: { flexDirection: "row", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: space.sm },
  icon: { width: 52, height: 30, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  selected: { backgroundColor: colors.accentTint }
}));
