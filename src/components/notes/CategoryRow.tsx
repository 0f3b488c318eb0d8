import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { askToDeleteCategory, askToRenameCategory } from "../../hooks/notes/categoryActions";
import { useCore } from "../../hooks/useCore";
import type { NoteCategory } from "../../services/database/schema";
import { recolorCategory } from "../../services/notes/categoryChanges";
import { ColorDot } from "../Chip";
import { ColorChoice } from "../ColorChoice";
import { MenuButton } from "../Menu";
import { Row } from "../Row";
import { Sheet } from "../Sheet";

export function CategoryRow({ category }: { category: NoteCategory }) {
  const core = useCore();
  const [coloring, setColoring] = useState(false);

  function recolor(color: string) {
    setColoring(false);
    return recolorCategory(core, category.id, color);
  }

  return (
    <View>
      <Row
        title={category.name}
        leading={
          <View style={styles.dot}>
            <ColorDot color={category.color} size={22} />
          </View>
        }
        actions={
          <MenuButton
            label={`Options for ${category.name}`}
            title={category.name}
            items={[
              { label: "Rename", icon: "create-outline", onPress: () => askToRenameCategory(core, category) },
              { label: "Change colour", icon: "color-palette-outline", onPress: () => setColoring(true) },
              {
                label: "Delete",
                icon: "trash-outline",
                destructive: true,
                onPress: () => askToDeleteCategory(core, category)
              }
            ]}
          />
        }
      />
      {coloring && (
        <Sheet title={category.name} onClose={() => setColoring(false)}>
          <ColorChoice label="Colour" value={category.color} onChange={recolor} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ dot: { width: 40, height: 40, alignItems: "center", justifyContent: "center" } });
