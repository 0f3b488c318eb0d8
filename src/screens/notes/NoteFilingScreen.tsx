import { Button } from "../../components/Button";
import { FolderMenuButton } from "../../components/files/FolderMenuButton";
import { Loaded } from "../../components/Loaded";
import { CategoryRow } from "../../components/notes/CategoryRow";
import { Page } from "../../components/Page";
import { Row } from "../../components/Row";
import { SectionTitle } from "../../components/Section";
import { askForNewFolder } from "../../hooks/files/folderActions";
import { askForNewCategory } from "../../hooks/notes/categoryActions";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import { listFolders } from "../../services/folders/folderTree";
import { listCategories } from "../../services/notes/noteQueries";

export function NoteFilingScreen() {
  const core = useCore();
  const folders = useQuery(listFolders, "notes");
  const categories = useQuery(listCategories);
  return (
    <Page title="Folders and categories" subtitle="A note can have one of each.">
      <SectionTitle title="Folders" />
      <Loaded query={folders}>
        {(all) =>
          all.map((folder) => (
            <Row
              key={folder.id}
              icon="folder-outline"
              title={folder.name}
              actions={<FolderMenuButton folder={folder} />}
            />
          ))
        }
      </Loaded>
      <Button
        label="New folder"
        icon="add"
        variant="secondary"
        onPress={() => askForNewFolder(core, { scope: "notes", parentId: null })}
      />
      <SectionTitle title="Categories" />
      <Loaded query={categories}>
        {(all) => all.map((category) => <CategoryRow key={category.id} category={category} />)}
      </Loaded>
      <Button label="New category" icon="add" variant="secondary" onPress={() => askForNewCategory(core)} />
    </Page>
  );
}
