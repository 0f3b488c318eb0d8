import { EmptyState } from "../EmptyState";
import { Page } from "../Page";

export function DeletedPage({ title }: { title: string }) {
  return (
    <Page title={title}>
      <EmptyState
        icon="trash-outline"
        title={`This ${title.toLowerCase()} has been deleted`}
        message="Go back to see the others."
      />
    </Page>
  );
}
