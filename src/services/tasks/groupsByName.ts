import { swatches } from "../../theme/swatches";
import type { Core } from "../core";
import { insertMany } from "../database/bulk";
import type { Sql } from "../database/database";
import { tags, taskLists } from "../database/schema";
import { foldText } from "../text";

const LIST_COLORS = [...Object.values(swatches).slice(1), swatches.Stone];

/** Gives each name's list id, creating the lists that are missing. Case and accents do not make a name new. */
export async function findOrCreateLists(core: Core, sql: Sql, names: string[]) {
  const known = names.length > 0 ? await sql.select().from(taskLists) : [];
  const { ids, added } = matchNames(core, known, names);
  const createdAt = core.now().getTime();
  await insertMany(
    sql,
    taskLists,
    added.map((list, index) => ({ ...list, color: nextListColor(known.length + index), createdAt }))
  );
  return ids;
}

/** As `findOrCreateLists`. Two spellings of one tag give the same id. */
export async function findOrCreateTags(core: Core, sql: Sql, names: string[]) {
  const { ids, added } = matchNames(core, names.length > 0 ? await sql.select().from(tags) : [], names);
  await insertMany(sql, tags, added);
  return ids;
}

/** New lists take the colours in turn. */
export const nextListColor = (listCount: number) => LIST_COLORS[listCount % LIST_COLORS.length] ?? swatches.Blue;

export const nameKey = (name: string) => foldText(name.trim());

function matchNames(core: Core, known: { id: string; name: string }[], names: string[]) {
  const idsByKey = new Map(known.map(({ id, name }) => [nameKey(name), id]));
  const added: typeof known = [];
  const ids = new Map<string, string>();
  for (const name of new Set(names)) {
    let id = idsByKey.get(nameKey(name));
    if (!id) {
      id = core.newId();
      idsByKey.set(nameKey(name), id);
      added.push({ id, name: name.trim() });
    }
    ids.set(name, id);
  }
  return { ids, added };
}
