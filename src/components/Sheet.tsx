import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactNode } from "react";
import { Platform, Pressable, StyleSheet, useWindowDimensions, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { confirmDiscard } from "../hooks/feedback";
import { themedStyles } from "../hooks/useColors";
import { MAX_CONTENT_WIDTH, radius, space } from "../theme/metrics";
import { IconButton } from "./Button";
import { FeedbackLayer } from "./FeedbackLayer";
import { SheetKeyboardRoom } from "./keyboard";
import { Inline } from "./Layout";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

type Props = PropsWithChildren<{
  title: string;
  onClose(): void;
  /** Closing asks first while this is true. */
  dirty?: boolean;
  /** Beside the title, where the keyboard cannot hide it: the Save button. */
  action?: ReactNode;
}>;

/** Open while it is rendered. Render a sheet that it opens among its children. */
export function Sheet({ title, onClose, dirty = false, action, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  async function requestClose() {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay label={title} onClose={requestClose} feedback={<FeedbackLayer noticeAt="top" />}>
      <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.scrim} />
      <SheetKeyboardRoom>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          topInset={insets.top + space.xl}
          enablePanDownToClose={!dirty}
          enableOverDrag={false}
          keyboardBlurBehavior="restore"
          animationConfigs={{ duration: 180 }}
          onClose={onClose}
          containerStyle={[unscrollable, { marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }]}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={[0]}
            style={styles.surface}
            contentContainerStyle={{ ...sheetContent, paddingBottom: insets.bottom + space.lg }}
          >
            <Inline style={styles.header}>
              <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              {action}
              <IconButton label="Close" icon="close" tone="muted" onPress={requestClose} />
            </Inline>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetKeyboardRoom>
    </Overlay>
  );
}

// A browser would scroll the frame to reach a field that takes the focus while the sheet is still rising.
const unscrollable = Platform.OS === "web" && ({ overflowY: "clip", overflowX: "clip" } as ViewStyle);

const sheetContent = { gap: space.md, paddingHorizontal: space.lg };

const useStyles = themedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  surface: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl, backgroundColor: colors.card },
  header: { paddingTop: space.md, paddingBottom: space.xs, marginEnd: -space.sm, backgroundColor: colors.card },
  title: { flex: 1, fontSize: 20, lineHeight: 26 }
}));
