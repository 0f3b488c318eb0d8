import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "../EmptyState";
import type { Query } from "../../hooks/useQuery";
import { Loaded } from "../Loaded";
import { Page } from "../Page";

type Props = { title: string; query: Query<unknown>; message: string };

/** Stands in for a screen while its scan loads, and when there is no such scan. */
export function NoScan({ title, query, message }: Props) {
  const navigation = useNavigation();
  return (
    <Page title={title}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="scan-outline"
            title={message}
            action={{ label: "Go to Files", onPress: () => navigation.navigate("Files") }}
          />
        )}
      </Loaded>
    </Page>
  );
}
