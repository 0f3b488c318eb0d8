import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { AddButton, IconButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { LayoutButton } from "../../components/files/LayoutButton";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { Menu } from "../../components/Menu";
import { NoteCard, TYPE_ICONS } from "../../components/notes/NoteCard";
import { NoteFilters } from "../../components/notes/NoteFilters";
import { Page } from "../../components/Page";
import { SectionTitle } from "../../components/Section";
import { useColumns } from "../../hooks/files/useColumns";
import { useScrollReset } from "../../hooks/files/useScrollReset";
import { useToday } from "../../hooks/useClock";
import { usePagedQuery, useQuery } from "../../hooks/useQuery";
import { longDayLabel } from "../../services/dateLabels";
import { listFolders } from "../../services/folders/folderTree";
import type { NoteType } from "../../services/notes/noteInput";
import { listCategories, listNotes, type NoteFilter, type NoteSummary } from "../../services/notes/noteQueries";

export function NotesScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const columns = useColumns("notesLayout");
  const [chosen, setChosen] = useState<NoteFilter>({ query: "" });
  const [adding, setAdding] = useState(false);
  const folders = useQuery(listFolders, "notes").data ?? [];
  const categories = useQuery(listCategories).data ?? [];
  const filter = {
    query: chosen.query,
    folderId: unlessDeleted(chosen.folderId, folders),
    categoryId: unlessDeleted(chosen.categoryId, categories)
  };
  const listing = usePagedQuery(listNotes, filter);
  const list = useScrollReset<NoteSummary>(filter);
  const { folderId, categoryId } = filter;

  function create(type: NoteType) {
    setChosen({ ...chosen, query: "" });
    navigation.navigate("Note", { type, ...(folderId && { folderId }), ...(categoryId && { categoryId }) });
  }

  function empty() {
    if (filter.query.trim()) {
      const everywhere = { label: "Search all notes", onPress: () => setChosen({ query: filter.query }) };
      const narrowed = folderId !== undefined || categoryId !== undefined;
      return (
        <EmptyState
          icon="search-outline"
          title="Nothing found"
          message="Try fewer or different words."
          action={narrowed ? everywhere : undefined}
        />
      );
    }
    return (
      <EmptyState
        icon="document-text-outline"
        title={folderId === undefined && categoryId === undefined ? "No notes yet" : "No notes here yet"}
        message="Write down a thought, record it, or mark a place."
        action={{ label: "Create a note", onPress: () => create("text") }}
      />
    );
  }

  return (
    <Page
      eyebrow={longDayLabel(today)}
      title="Notes"
      subtitle="Thoughts, voices and places."
      scroll={false}
      actions={
        <>
          <LayoutButton setting="notesLayout" />
          <IconButton
            label="Folders and categories"
            icon="folder-open-outline"
            onPress={() => navigation.navigate("NoteFiling")}
          />
        </>
      }
      toolbar={
        <NoteFilters
          {...{ filter, folders, categories }}
          onChange={(changes) => setChosen({ ...filter, ...changes })}
        />
      }
      floating={<AddButton label="New note" onPress={() => setAdding(true)} />}
    >
      <Loaded query={listing}>
        {({ notes, approximate }) => (
          <List
            key={String(columns > 1)}
            ref={list}
            items={notes}
            masonry={columns > 1}
            numColumns={columns}
            header={approximate ? <SectionTitle title="Similar titles" /> : null}
            renderItem={(note) => (
              <NoteCard
                note={note}
                today={today}
                narrow={columns > 1}
                folderName={folders.find(({ id }) => id === note.folderId)?.name}
                category={categories.find(({ id }) => id === note.categoryId)}
              />
            )}
            onMore={listing.loadMore}
            empty={empty()}
          />
        )}
      </Loaded>
      {adding && (
        <Menu
          title="New note"
          onClose={() => setAdding(false)}
          items={[
            { label: "Text note", icon: TYPE_ICONS.text, onPress: () => create("text") },
            { label: "Voice note", icon: TYPE_ICONS.voice, onPress: () => create("voice") },
            { label: "Location note", icon: TYPE_ICONS.location, onPress: () => create("location") }
          ]}
        />
      )}
    </Page>
  );
}

function unlessDeleted(chosenId: string | null | undefined, existing: { id: string }[]) {
  return chosenId && !existing.some(({ id }) => id === chosenId) ? undefined : chosenId;
}
