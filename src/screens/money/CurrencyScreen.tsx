import { useState } from "react";

import { EmptyState } from "../../components/EmptyState";
import { SearchField } from "../../components/Field";
import { List } from "../../components/List";
import { MenuLine } from "../../components/Menu";
import { Page } from "../../components/Page";
import { useSetting } from "../../hooks/useSettings";
import type { ScreenProps } from "../../navigation/routes";
import { currencyName, findCurrencies } from "../../services/money/currencies";
import { joinCaption } from "../../services/text";

export function CurrencyScreen({ navigation }: ScreenProps<"Currency">) {
  const setting = useSetting("currency");
  const [query, setQuery] = useState("");
  const codes = findCurrencies(query).sort((a, b) => Number(b === setting.value) - Number(a === setting.value));

  async function choose(code: string) {
    navigation.goBack();
    await setting.onChange(code);
  }

  return (
    <Page
      title="Currency"
      scroll={false}
      toolbar={<SearchField label="Search currencies" value={query} onChange={setQuery} />}
    >
      <List
        items={codes.map((id) => ({ id }))}
        renderItem={({ id }) => (
          <MenuLine
            label={joinCaption(id, currencyName(id))}
            selected={id === setting.value}
            onPress={() => choose(id)}
          />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            title="No currency found"
            message="Try its three-letter code, such as EUR."
          />
        }
      />
    </Page>
  );
}
