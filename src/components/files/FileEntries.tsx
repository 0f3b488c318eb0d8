import { StackActions, useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import type { StoredFile } from "../../services/database/schema";
import type { FileEntry, FolderEntry } from "../../services/files/browseFiles";
import { fileCaption } from "../../services/files/fileLabels";
import { countOf } from "../../services/text";
import { space } from "../../theme/metrics";
import { Card } from "../Card";
import { Inline } from "../Layout";
import { IconTile, Row } from "../Row";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { FileMenuButton } from "./FileMenuButton";
import { FileThumbnail } from "./FileThumbnail";
import { FolderMenuButton } from "./FolderMenuButton";

export function FolderRow({ entry: { folder, itemCount } }: { entry: FolderEntry }) {
  const navigation = useNavigation();
  return (
    <Row
      leading={<IconTile icon="folder-outline" size={48} />}
      title={folder.name}
      caption={itemCount === 0 ? "Empty" : countOf(itemCount, "item")}
      actions={<FolderMenuButton folder={folder} />}
      onPress={() => navigation.dispatch(StackActions.push("Files", { folderId: folder.id }))}
    />
  );
}

export function FileRow({ entry: { file, matchedLine }, today }: { entry: FileEntry; today: string }) {
  return (
    <Row
      leading={<FileThumbnail file={file} />}
      title={file.name}
      caption={matchedLine ? `“${matchedLine}”` : fileCaption(file, today)}
      actions={<FileMenuButton file={file} />}
      onPress={useOpenFile(file)}
    />
  );
}

export function FileTile({ entry: { file, matchedLine } }: { entry: FileEntry }) {
  return (
    <Card style={styles.tile}>
      <Touchable onPress={useOpenFile(file)} style={styles.opener}>
        <FileThumbnail file={file} size={112} wide />
        <Text variant="heading" numberOfLines={1} style={styles.words}>
          {file.name}
        </Text>
      </Touchable>
      <Inline style={styles.foot}>
        <Text variant="caption" numberOfLines={2} style={[styles.words, styles.caption]}>
          {matchedLine ? `“${matchedLine}”` : fileCaption(file)}
        </Text>
        <FileMenuButton file={file} />
      </Inline>
    </Card>
  );
}

function useOpenFile({ id, kind }: StoredFile) {
  const navigation = useNavigation();
  return () => navigation.navigate(kind === "scan" ? "Scan" : "File", { id });
}

const styles = StyleSheet.create({
  tile: { gap: 0, padding: space.sm, paddingBottom: space.xs },
  opener: { gap: space.sm },
  words: { paddingStart: space.xs },
  foot: { gap: 0, marginEnd: -space.sm },
  caption: { flex: 1 }
});
