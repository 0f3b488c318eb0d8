import { useEffect, useState } from "react";

import { EmptyState } from "../../components/EmptyState";
import { Loaded } from "../../components/Loaded";
import { NoteEditor } from "../../components/notes/NoteEditor";
import { Page } from "../../components/Page";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { blankNote, inputOf } from "../../services/notes/noteInput";
import { getNote } from "../../services/notes/noteQueries";

export function NoteScreen(props: ScreenProps<"Note">) {
  const core = useCore();
  const [newId] = useState(() => core.newId());
  const id = props.route.params?.id ?? newId;
  return <OneNote key={id} {...props} id={id} isNew={id === newId} />;
}

function OneNote({ navigation, route, id, isNew }: ScreenProps<"Note"> & { id: string; isNew: boolean }) {
  const query = useQuery(getNote, id);
  const note = query.data;
  const isStored = Boolean(note);
  // Once open, the editor stays: it holds text that a failed read must not take away.
  const [initial, setInitial] = useState(() => {
    const { type, folderId = null, categoryId = null } = route.params ?? {};
    return isNew
      ? blankNote({ type: type === "voice" || type === "location" ? type : "text", folderId, categoryId })
      : null;
  });
  if (note && !initial) setInitial(inputOf(note));

  // With its id in the address, a reload returns to the note and not to a blank one.
  useEffect(() => {
    if (isNew && navigation.isFocused()) navigation.setParams({ id: isStored ? id : undefined });
  }, [navigation, id, isNew, isStored]);

  if (initial) return <NoteEditor {...{ id, initial, isNew, isStored }} recording={note?.recording ?? null} />;
  if (note === undefined && !query.error) return null;
  return (
    <Page title="Note">
      <Loaded query={query}>
        {() => <EmptyState icon="document-text-outline" title="This note has been deleted" />}
      </Loaded>
    </Page>
  );
}
