import { useState } from "react";

import { AddButton } from "../../components/Button";
import { ColorDot } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { CategorySheet } from "../../components/money/CategorySheet";
import { Page } from "../../components/Page";
import { Row } from "../../components/Row";
import { useQuery } from "../../hooks/useQuery";
import type { MoneyCategory } from "../../services/database/schema";
import { listMoneyCategories } from "../../services/money/moneyQueries";

export function MoneyCategoriesScreen() {
  const query = useQuery(listMoneyCategories);
  const [editing, setEditing] = useState<{ category?: MoneyCategory }>();
  return (
    <Page
      title="Money categories"
      scroll={false}
      floating={<AddButton label="Add category" onPress={() => setEditing({})} />}
    >
      <Loaded query={query}>
        {(categories) => (
          <List
            items={categories}
            renderItem={(category) => (
              <Row
                title={category.name}
                leading={<ColorDot color={category.color} size={18} />}
                onPress={() => setEditing({ category })}
              />
            )}
            empty={<EmptyState icon="pricetags-outline" title="No categories" message="Tap + to add one." />}
          />
        )}
      </Loaded>
      {editing && <CategorySheet {...editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
