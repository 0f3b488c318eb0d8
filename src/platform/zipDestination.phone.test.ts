import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { readAll } from "../services/storage/bytes";
import { readZip } from "../services/storage/readZip";
import { writeZip } from "../services/storage/writeZip";
import { clearCacheLeftovers } from "./cacheLeftovers";
import { sourceFrom } from "./fileStore";
import { openZipDestination } from "./zipDestination";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function deliver(way) {
  const destination = await openZipDestination(way, "backup.zip");
  await writeZip([{ name: "a.txt", load: async () => Uint8Array.of(7, 8) }], destination.write);
  await destination.close();
  await destination.deliver();
  return destination;
}

test("a shared zip reads back, and the next start clears it with the libraries' leftovers", async () => {
  await deliver("share");
  const shared = new File(shareAsync.mock.calls[0][0]);
  const [entry] = await readZip(sourceFrom(shared));
  expect([entry.name, ...(await entry.read())]).toEqual(["a.txt", 7, 8]);

  const photo = new File(Paths.cache, "Camera", "card.jpg");
  photo.create({ intermediates: true });
  await clearCacheLeftovers();
  expect([shared.exists, photo.exists]).toEqual([false, false]);
});

test("a zip goes into the chosen folder, and a cancelled choice writes nothing", async () => {
  const folder = new Directory(Paths.document, "chosen");
  folder.create();
  Directory.pickDirectoryAsync = jest
    .fn()
    .mockResolvedValueOnce(folder)
    .mockRejectedValueOnce(new Error("Picker was cancelled"));
  const destination = await deliver("folder");
  expect([...(await readAll(sourceFrom(new File(folder, "backup.zip")))).slice(0, 2)]).toEqual([0x50, 0x4b]);
  await destination.discard();
  expect(await openZipDestination("folder", "other.zip")).toBeNull();
  expect(folder.list()).toEqual([]);
});

test("a zip is appended to a document in an Android folder without holding a handle", async () => {
  const document = { uri: "content://documents/backup.zip", exists: true, write: jest.fn() };
  Directory.pickDirectoryAsync = async () => ({ createFile: () => document });
  await deliver("folder");
  expect(document.write.mock.calls).toEqual([[expect.any(Uint8Array), { append: true }]]);
});
