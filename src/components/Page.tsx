import { useNavigation, useNavigationState } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles } from "../hooks/useColors";
import { END_CLEARANCE, MAX_CONTENT_WIDTH, space } from "../theme/metrics";
import { IconButton } from "./Button";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "./keyboard";
import { Inline, Stack } from "./Layout";
import { Text } from "./Text";

type Props = PropsWithChildren<{
  title: string;
  /** The small capitalised line above a tab's title. */
  eyebrow?: string;
  subtitle?: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Stays under the title while the rest scrolls: search, chips. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main button. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** False when the child scrolls by itself, as `List` does, or fills the page. Changing it remounts the children. */
  scroll?: boolean;
}>;

const FOOTER_CLEARANCE = 96;
// The header does not scroll, so with large text it must leave room for the page.
const HEADER_SCALE = 1.4;
// Not `enabled={false}`, which keeps the last padding if the footer goes while the keyboard is up.
const NEVER_LIFTED = -10_000;

/** The frame of every screen. One that is not a tab gets a back button. */
export function Page({ title, eyebrow, subtitle, actions, toolbar, footer, floating, scroll = true, children }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isTab = useNavigationState((state) => state.type === "tab");
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom
  };
  return (
    <View role="main" style={[styles.page, safeArea]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={footer ? 0 : NEVER_LIFTED} style={styles.column}>
        <Stack gap="sm" style={styles.top}>
          <Inline gap="xs">
            {!isTab && (
              <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} style={styles.back} />
            )}
            <View style={styles.fill}>
              {eyebrow && (
                <Text variant="eyebrow" maxFontSizeMultiplier={HEADER_SCALE}>
                  {eyebrow}
                </Text>
              )}
              <Text
                role="heading"
                aria-level={1}
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={HEADER_SCALE}
                style={!isTab && styles.innerTitle}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" tone="muted" maxFontSizeMultiplier={HEADER_SCALE}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {actions && <Inline style={styles.actions}>{actions}</Inline>}
          </Inline>
          {toolbar}
        </Stack>
        <View style={styles.fill}>
          {scroll ? (
            <KeyboardAwareScrollView
              bottomOffset={FOOTER_CLEARANCE}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, Boolean(floating) && styles.clearOfFloating]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            children
          )}
          {floating}
        </View>
        {footer && (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, alignItems: "center", backgroundColor: colors.page },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  fill: { flex: 1 },
  top: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
  back: { marginStart: -space.md },
  innerTitle: { fontSize: 24, lineHeight: 30 },
  actions: { gap: 0, marginEnd: -space.sm },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  clearOfFloating: { paddingBottom: END_CLEARANCE },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.hairline }
}));
