import { View } from "react-native";

import { themedStyles } from "../hooks/useColors";
import { restartApp } from "../platform/restart";
import { UserError } from "../services/errors";
import { EmptyState } from "./EmptyState";

/** Offers only a restart: no failure is ever answered by resetting data. */
export function FailureScreen({ title, error }: { title: string; error: unknown }) {
  const styles = useStyles();
  const cause =
    error instanceof UserError ? error.message : "If it happens again, check that the device has free storage.";
  return (
    <View role="main" style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        message={`${cause} Nothing has been deleted.`}
        action={{ label: "Try again", onPress: restartApp }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.page }
}));
