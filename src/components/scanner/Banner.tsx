import { themedStyles } from "../../hooks/useColors";
import { radius, shadow, space } from "../../theme/metrics";
import { Button } from "../Button";
import { Inline } from "../Layout";
import { Text } from "../Text";

type Props = { message: string; isError?: boolean; actions: { label: string; onPress(): unknown }[] };

/** News that stays until it no longer holds, with what can be done about it. */
export function Banner({ message, isError, actions }: Props) {
  const styles = useStyles();
  return (
    <Inline
      wrap
      role={isError ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, isError && styles.error]}
    >
      <Text variant="small" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
      <Inline wrap style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} variant="plain" {...action} />
        ))}
      </Inline>
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    gap: 0,
    justifyContent: "flex-end",
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadow.card
  },
  error: { borderColor: colors.rose },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: space.sm },
  actions: { gap: 0, flexShrink: 1, justifyContent: "flex-end" }
}));
