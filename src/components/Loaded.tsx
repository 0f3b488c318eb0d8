import type { ReactNode } from "react";

import type { Query } from "../hooks/useQuery";
import { UserError } from "../services/errors";
import { EmptyState } from "./EmptyState";

/** Shows a query's data once it is there, or its failure. Reads are too quick for a spinner to help. */
export function Loaded<T>({ query, children }: { query: Query<T>; children(data: T): ReactNode }) {
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This couldn't be shown"
        message={query.error instanceof UserError ? query.error.message : "Your data has not been changed."}
        action={{ label: "Try again", onPress: query.retry }}
      />
    );
  }
  return query.data === undefined ? null : children(query.data);
}
