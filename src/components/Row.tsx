import type { ReactNode } from "react";
import { View } from "react-native";

import { themedStyles } from "../hooks/useColors";
import { radius, space } from "../theme/metrics";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Stack } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  caption?: string;
  icon?: IconName;
  /** Shown in place of the icon: a thumbnail, a colour dot. */
  leading?: ReactNode;
  /** Shown at the end, inside the tappable part: an amount, a badge. */
  trailing?: ReactNode;
  /** Controls of their own at the end of the row. */
  actions?: ReactNode;
  onPress?(): unknown;
};

export function Row({ title, caption, icon, leading, trailing, actions, onPress }: Props) {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} />)}
      <Stack grow style={styles.words}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </Stack>
      {trailing ?? (onPress && !actions && <Icon name="chevron-forward" size={18} tone="gold" />)}
    </>
  );
  return (
    <Card style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions}
    </Card>
  );
}

export function IconTile({ icon, size = 40 }: { icon: IconName; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} size={size * 0.52} tone="accentText" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingEnd: space.xs },
  main: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, minHeight: 56, padding: space.md },
  words: { gap: 2 },
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.md, backgroundColor: colors.accentTint }
}));
