import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { moneyCategories, storedFiles } from "../services/database/schema";
import { insertFileRecord } from "../services/files/fileRecords";
import { readStored } from "../services/storage/bytes";
import { withNewFiles } from "../services/storage/newFiles";
import { openDeviceCore } from "./openDeviceCore";
import { clearSharedCopies, shareFile } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const bytes = Uint8Array.from([1, 2, 3, 4]);

function store(core, name) {
  return withNewFiles(core, async (addFile) => {
    const uri = await addFile(bytes, "pdf");
    await core.db.write((sql) =>
      insertFileRecord(core, sql, { name, uri, kind: "import", mime: "application/pdf", sizeBytes: 4 })
    );
    return uri;
  });
}

test("records and files outlast a restart, and a deleted record takes its file", async () => {
  const path = await store(await openDeviceCore(), "Lease");
  const core = await openDeviceCore();
  expect(await core.db.read((sql) => sql.select().from(moneyCategories))).toHaveLength(5);
  expect([...(await readStored(core.files, path))]).toEqual([...bytes]);
  expect(new File(Paths.document, path).exists).toBe(true);

  await core.db.write((sql) => sql.delete(storedFiles));
  expect(await core.files.list()).toEqual([]);
});

test("a shared file carries the user's name, made safe, and its copy is cleared", async () => {
  const path = await store(await openDeviceCore(), "a");
  await shareFile({ path, name: "../Rent: May", mime: "application/pdf" });
  const copy = new File(shareAsync.mock.calls[0][0]);
  expect(decodeURIComponent(copy.uri)).toBe(`${Paths.cache.uri}shared/_Rent_ May.pdf`);
  expect(copy.exists).toBe(true);
  clearSharedCopies();
  expect(copy.exists).toBe(false);
});

test("a name with brackets is shared under an address that Android can parse", async () => {
  await shareFile({ name: "Plan [v2]^", mime: "text/csv", extension: "csv", bytes });
  expect(shareAsync.mock.lastCall[0]).toMatch(/\/Plan%20%5Bv2%5D%5E\.csv$/);
});
