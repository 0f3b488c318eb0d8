import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { SearchField } from "../../components/Field";
import { FileThumbnail } from "../../components/files/FileThumbnail";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Stack } from "../../components/Layout";
import { List } from "../../components/List";
import { Loaded } from "../../components/Loaded";
import { Page } from "../../components/Page";
import { NoScan } from "../../components/scanner/NoScan";
import { Text } from "../../components/Text";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { useForm } from "../../hooks/useForm";
import { usePagedQuery, useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { fileCaption } from "../../services/files/fileLabels";
import { mergeScans } from "../../services/scanner/draftLifecycle";
import { otherScans, readScan } from "../../services/scanner/savedScans";
import { space } from "../../theme/metrics";

export function ScanMergeScreen({ navigation, route }: ScreenProps<"ScanMerge">) {
  const id = route.params?.id ?? "";
  const core = useCore();
  const today = useToday();
  const [query, setQuery] = useState("");
  const first = useQuery(readScan, id);
  const others = usePagedQuery(otherScans, { id, query });
  const form = useForm({ chosen: [] as string[] });
  const { chosen } = form.values;

  if (!first.data) return <NoScan title="Merge scans" query={first} message="This scan has been deleted" />;

  function toggle(fileId: string) {
    form.change({ chosen: chosen.includes(fileId) ? chosen.filter((other) => other !== fileId) : [...chosen, fileId] });
  }

  const merge = () =>
    form.finish(async () => navigation.replace("ScanReview", { draftId: await mergeScans(core, [id, ...chosen]) }));

  return (
    <Page
      title="Merge scans"
      subtitle="They follow this scan in the order you pick. The originals stay."
      scroll={false}
      toolbar={<SearchField label="Search scans" value={query} onChange={setQuery} />}
      footer={
        <Button
          label={chosen.length > 0 ? `Merge ${chosen.length + 1} scans` : "Merge"}
          disabled={chosen.length === 0}
          onPress={merge}
        />
      }
    >
      <Loaded query={others}>
        {(files) => (
          <List
            items={files}
            extraData={chosen}
            onMore={others.loadMore}
            empty={
              <EmptyState
                icon="documents-outline"
                title={query ? "No scan has that name" : "No other scans yet"}
                message={query ? "Try fewer words." : "To add pages to this one, go back and choose Edit."}
              />
            }
            renderItem={(file) => {
              const checked = chosen.includes(file.id);
              return (
                <Card role="checkbox" aria-checked={checked} onPress={() => toggle(file.id)} style={styles.row}>
                  <FileThumbnail file={file} />
                  <Stack grow gap="xs">
                    <Text variant="heading" numberOfLines={2}>
                      {file.name}
                    </Text>
                    <Text variant="caption">{fileCaption(file, today)}</Text>
                  </Stack>
                  {checked && (
                    <Text variant="label" tone="accentText">
                      {chosen.indexOf(file.id) + 2}
                    </Text>
                  )}
                  <Icon
                    name={checked ? "checkmark-circle" : "ellipse-outline"}
                    size={26}
                    tone={checked ? "accentText" : "muted"}
                  />
                </Card>
              );
            }}
          />
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center", padding: space.md } });
