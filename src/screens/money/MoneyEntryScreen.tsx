import { Loaded } from "../../components/Loaded";
import { DeletedPage } from "../../components/money/DeletedPage";
import { EntryForm } from "../../components/money/EntryForm";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { entryAndCategories } from "../../services/money/moneyQueries";

export function MoneyEntryScreen({ route }: ScreenProps<"MoneyEntry">) {
  const { id = null, ...suggestions } = route.params ?? {};
  return (
    <Loaded query={useQuery(entryAndCategories, id)}>
      {({ entry, categories }) =>
        id && !entry ? (
          <DeletedPage title="Entry" />
        ) : (
          <EntryForm key={entry?.id} {...{ entry, categories, suggestions }} />
        )
      }
    </Loaded>
  );
}
