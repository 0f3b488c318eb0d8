import { useState } from "react";

import { Button, IconButton } from "../../components/Button";
import { ColorDot } from "../../components/Chip";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { Page } from "../../components/Page";
import { Row } from "../../components/Row";
import { SectionTitle } from "../../components/Section";
import { ListSheet, type ListDraft } from "../../components/tasks/ListSheet";
import { Text } from "../../components/Text";
import { askForText, confirmDelete } from "../../hooks/feedback";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import type { Tag, TaskList } from "../../services/database/schema";
import { deleteList, deleteTag, saveTag } from "../../services/tasks/groupEdits";
import { countByGroup, readGroups, type Groups } from "../../services/tasks/groups";
import { nextListColor } from "../../services/tasks/groupsByName";
import { countOf } from "../../services/text";

type Heading = { id: string; title: string; hint: string | false; add: { label: string; onPress(): unknown } };

export function TaskGroupsScreen() {
  const core = useCore();
  const query = useQuery(readGroups);
  const counts = useQuery(countByGroup).data;
  const [draft, setDraft] = useState<ListDraft | null>(null);

  const nameTag = (tag?: Tag) =>
    askForText({
      title: tag ? "Rename tag" : "New tag",
      label: "Name",
      initial: tag?.name,
      save: (name) => saveTag(core, name, tag?.id)
    });

  const itemsOf = ({ lists, tags }: Groups): (Heading | TaskList | Tag)[] => [
    {
      id: "lists",
      title: "Lists",
      hint: lists.length === 0 && "A task can be in one list. Typing #Home in a new task makes one too.",
      add: { label: "New list", onPress: () => setDraft({ name: "", color: nextListColor(lists.length) }) }
    },
    ...lists,
    {
      id: "tags",
      title: "Tags",
      hint: tags.length === 0 && "A task can have many tags. Typing @errands in a new task makes one too.",
      add: { label: "New tag", onPress: () => nameTag() }
    },
    ...tags
  ];

  function renderItem(item: Heading | TaskList | Tag) {
    if ("title" in item) {
      return (
        <>
          <SectionTitle title={item.title} trailing={<Button icon="add" variant="plain" {...item.add} />} />
          {item.hint && (
            <Text variant="small" tone="muted">
              {item.hint}
            </Text>
          )}
        </>
      );
    }
    const isList = "color" in item;
    const remove = async () =>
      (await confirmDelete(`“${item.name}”`, `Its tasks are kept, ${isList ? "in no list" : "without this tag"}.`)) &&
      (isList ? deleteList : deleteTag)(core, item.id);
    return (
      <Row
        title={isList ? item.name : `@${item.name}`}
        caption={counts ? countOf(counts[item.id] ?? 0, "open task") : " "}
        leading={isList ? <ColorDot color={item.color} size={20} /> : undefined}
        onPress={() => (isList ? setDraft(item) : nameTag(item))}
        actions={<IconButton label={`Delete ${item.name}`} icon="trash-outline" tone="muted" onPress={remove} />}
      />
    );
  }

  return (
    <Page title="Lists and tags" scroll={false}>
      <Loaded query={query}>
        {(groups) => (
          <List items={itemsOf(groups)} renderItem={renderItem} getItemType={(item) => Number("title" in item)} />
        )}
      </Loaded>
      {draft && <ListSheet list={draft} onClose={() => setDraft(null)} />}
    </Page>
  );
}
