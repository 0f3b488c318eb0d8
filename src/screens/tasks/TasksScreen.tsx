import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView } from "react-native";

import { AddButton, Button, IconButton } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { SearchField } from "../../components/Field";
import { Loaded } from "../../components/Loaded";
import { MenuButton } from "../../components/Menu";
import { Page } from "../../components/Page";
import { FilterBar } from "../../components/tasks/FilterBar";
import { FocusBanner } from "../../components/tasks/FocusBanner";
import { NewTaskSheet } from "../../components/tasks/NewTaskSheet";
import { SectionedTasks } from "../../components/tasks/SectionedTasks";
import { SelectionBar } from "../../components/tasks/SelectionBar";
import { useSelection } from "../../hooks/tasks/useSelection";
import { useTaskView } from "../../hooks/tasks/useTaskView";
import { useCore } from "../../hooks/useCore";
import { longDayLabel } from "../../services/dateLabels";
import { summaryLabel } from "../../services/tasks/labels";
import { isFiltered, readSectionIds } from "../../services/tasks/sections";
import { END_CLEARANCE } from "../../theme/metrics";

export function TasksScreen() {
  const core = useCore();
  const navigation = useNavigation();
  const { view, query, groups, presets, loadMore, changeFilter, clearFilter, toggleSection } = useTaskView();
  const selection = useSelection();
  const [adding, setAdding] = useState(false);
  const searching = view.search !== undefined;
  const isEmpty = query.data?.sections.length === 0;
  const filtered = isFiltered(query.data?.view ?? view);
  const hasTasks = filtered || !isEmpty;

  const selectAll = async () => selection.start(await readSectionIds(core, view));

  const actions = selection.ids ? (
    <>
      <IconButton label="Select all" icon="checkmark-done-outline" onPress={selectAll} />
      <IconButton label="Stop selecting" icon="close" onPress={selection.end} />
    </>
  ) : (
    <>
      <IconButton
        label={searching ? "Close search" : "Search"}
        icon={searching ? "close" : "search-outline"}
        onPress={() => changeFilter({ search: searching ? undefined : "" })}
      />
      <IconButton label="Calendar" icon="calendar-outline" onPress={() => navigation.navigate("TaskCalendar")} />
      <MenuButton
        label="More for tasks"
        title="Tasks"
        items={[
          hasTasks && { label: "Select tasks", icon: "checkmark-done-outline", onPress: () => selection.start() },
          { label: "Lists and tags", icon: "albums-outline", onPress: () => navigation.navigate("TaskGroups") },
          { label: "Recently deleted", icon: "trash-outline", onPress: () => navigation.navigate("DeletedTasks") },
          {
            label: "Import and export",
            icon: "swap-vertical-outline",
            onPress: () => navigation.navigate("TaskTransfer")
          }
        ]}
      />
    </>
  );

  const empty = filtered ? (
    <EmptyState
      icon="search-outline"
      title="No tasks match"
      message="Try other words, or fewer filters."
      action={{ label: "Show all tasks", onPress: clearFilter }}
    />
  ) : (
    <>
      <EmptyState
        icon="checkbox-outline"
        title="No tasks yet"
        message="Write one as you would say it, such as “Call the dentist Friday 9am”."
        action={{ label: "Add a task", onPress: () => setAdding(true) }}
      />
      <Button label="Import from another app" variant="plain" onPress={() => navigation.navigate("TaskTransfer")} />
    </>
  );

  return (
    <Page
      eyebrow={longDayLabel(view.today)}
      title="Tasks"
      subtitle={selection.ids ? `${selection.ids.size.toLocaleString()} selected` : summaryLabel(query.data?.counts)}
      actions={actions}
      scroll={false}
      toolbar={
        <>
          {searching && (
            <SearchField
              label="Search tasks"
              autoFocus
              value={view.search ?? ""}
              onChange={(search) => changeFilter({ search })}
            />
          )}
          {groups && query.data && hasTasks && <FilterBar groups={groups} filter={view} onChange={changeFilter} />}
          <FocusBanner />
        </>
      }
      footer={selection.ids && <SelectionBar ids={[...selection.ids]} onDone={selection.end} />}
      floating={!selection.ids && <AddButton label="New task" onPress={() => setAdding(true)} />}
    >
      <Loaded query={query}>
        {(read) =>
          isEmpty ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: END_CLEARANCE }}>
              {empty}
            </ScrollView>
          ) : (
            <SectionedTasks
              sections={read.sections}
              view={read.view}
              selected={selection.ids}
              onSelect={selection.toggle}
              onToggleSection={toggleSection}
              onMore={loadMore}
            />
          )
        }
      </Loaded>
      {adding && <NewTaskSheet presets={presets} onClose={() => setAdding(false)} />}
    </Page>
  );
}
