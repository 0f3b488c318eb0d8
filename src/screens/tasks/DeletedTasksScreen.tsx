import { Button, IconButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { Page } from "../../components/Page";
import { Row } from "../../components/Row";
import { confirmDelete } from "../../hooks/feedback";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { useCore } from "../../hooks/useCore";
import { usePagedQuery } from "../../hooks/useQuery";
import { daysLeft, eraseDeleted, readDeleted } from "../../services/tasks/deleted";
import { DAYS_KEPT_AFTER_DELETE } from "../../services/tasks/limits";
import type { ListedTask } from "../../services/tasks/listedTasks";
import { countOf, joinCaption } from "../../services/text";

export function DeletedTasksScreen() {
  const core = useCore();
  const { restore } = useTaskActions();
  const query = usePagedQuery(readDeleted, null);

  async function erase(task?: ListedTask) {
    if (await confirmDelete(task ? `“${task.title}” for good` : "all of these for good"))
      await eraseDeleted(core, task?.id);
  }

  const renderItem = (task: ListedTask) => (
    <Row
      title={task.title}
      caption={joinCaption(
        `${countOf(daysLeft(task.deletedAt ?? 0, core.now().getTime()), "day")} left`,
        task.subtasks > 0 && countOf(task.subtasks, "subtask"),
        task.parentTitle ?? task.list?.name
      )}
      actions={
        <>
          <IconButton
            label={`Restore ${task.title}`}
            icon="arrow-undo-outline"
            tone="accentText"
            onPress={() => restore(task.id)}
          />
          <IconButton
            label={`Delete ${task.title} for good`}
            icon="trash-outline"
            tone="muted"
            onPress={() => erase(task)}
          />
        </>
      }
    />
  );

  return (
    <Page
      title="Recently deleted"
      subtitle={`Tasks stay here for ${DAYS_KEPT_AFTER_DELETE} days.`}
      scroll={false}
      actions={Boolean(query.data?.length) && <Button label="Empty" variant="plain" onPress={() => erase()} />}
    >
      <Loaded query={query}>
        {(tasks) => (
          <List
            items={tasks}
            renderItem={renderItem}
            onMore={query.loadMore}
            empty={
              <EmptyState
                icon="trash-outline"
                title="Nothing here"
                message="A task you delete can be brought back from here."
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
