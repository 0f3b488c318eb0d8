import { useState } from "react";

import { AddButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { SearchField } from "../../components/Field";
import { FileRow, FileTile, FolderRow } from "../../components/files/FileEntries";
import { LayoutButton } from "../../components/files/LayoutButton";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { Menu } from "../../components/Menu";
import { Page } from "../../components/Page";
import { showNotice } from "../../hooks/feedback";
import { askForNewFolder } from "../../hooks/files/folderActions";
import { useColumns } from "../../hooks/files/useColumns";
import { useFileImport } from "../../hooks/files/useFileImport";
import { useScrollReset } from "../../hooks/files/useScrollReset";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { usePagedQuery, useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { browseFiles, type FileEntry, type FolderEntry } from "../../services/files/browseFiles";
import { storageUsed } from "../../services/files/fileQueries";
import { pathLabel } from "../../services/folders/folderTree";
import { countOf, formatBytes, joinCaption } from "../../services/text";

export function FilesScreen({ navigation, route }: ScreenProps<"Files">) {
  const core = useCore();
  const today = useToday();
  const folderId = route.params?.folderId ?? null;
  const [query, setQuery] = useState("");
  const [adding, setAdding] = useState(false);
  const listing = usePagedQuery(browseFiles, { folderId, query });
  const list = useScrollReset<FileEntry | FolderEntry>(query);
  const used = useQuery(storageUsed).data;
  const columns = useColumns("filesLayout");
  const { importing, pickAndImport } = useFileImport();
  const folder = listing.data?.folder;

  async function importHere() {
    const ids = await pickAndImport({ multiple: true, folderId });
    if (ids.length === 0) return;
    setQuery("");
    showNotice(`Imported ${countOf(ids.length, "file")}.`);
  }

  function subtitle() {
    if (importing) return "Importing…";
    if (folder) return `In ${pathLabel([{ id: "", name: "Files" }, ...folder.trail.slice(0, -1)])}`;
    // The space keeps the line's height while it loads.
    return used && !folderId ? joinCaption(countOf(used.files, "file"), `${formatBytes(used.bytes)} used`) : " ";
  }

  if (folderId && folder === null) {
    return (
      <Page title="Files">
        <EmptyState icon="folder-outline" title="This folder has been deleted" />
      </Page>
    );
  }

  const FileView = columns > 1 ? FileTile : FileRow;
  return (
    <Page
      title={folder?.name ?? "Files"}
      subtitle={subtitle()}
      actions={<LayoutButton setting="filesLayout" />}
      toolbar={<SearchField label="Search files" value={query} onChange={setQuery} />}
      floating={<AddButton label="Add to Files" onPress={() => setAdding(true)} />}
      scroll={false}
    >
      <Loaded query={listing}>
        {({ entries, searching }) => (
          <List
            key={String(columns > 1)}
            ref={list}
            items={entries}
            numColumns={columns}
            getItemType={(entry) => entry.type}
            overrideItemLayout={(layout, entry) => (layout.span = entry.type === "folder" ? columns : 1)}
            renderItem={(entry) =>
              entry.type === "folder" ? <FolderRow entry={entry} /> : <FileView entry={entry} today={today} />
            }
            onMore={() => listing.loadMore(entries.filter(({ type }) => type === "file").length)}
            empty={
              searching ? (
                <EmptyState
                  icon="search-outline"
                  title="Nothing found"
                  message="Search looks at names, and at the text of scans, in every folder."
                />
              ) : (
                <EmptyState
                  icon="folder-open-outline"
                  title={folderId ? "This folder is empty" : "No files yet"}
                  message="Scans, recordings and files you import are kept here."
                  action={{ label: "Import files", onPress: importHere }}
                />
              )
            }
          />
        )}
      </Loaded>
      {adding && (
        <Menu
          title={`Add to ${folder?.name ?? "Files"}`}
          onClose={() => setAdding(false)}
          items={[
            {
              label: "Scan a document",
              icon: "scan-outline",
              onPress: () => navigation.navigate("Scanner", folderId ? { folderId } : undefined)
            },
            { label: "Import files", icon: "download-outline", onPress: importHere },
            {
              label: "New folder",
              icon: "folder-outline",
              onPress: () => askForNewFolder(core, { scope: "files", parentId: folderId })
            }
          ]}
        />
      )}
    </Page>
  );
}
