import { Directory, File, Paths } from "expo-file-system";
import { mediaFiles } from "../../storage/mediaFiles";

const PATH = "media/day-1.jpg";

async function writeChunks(...chunks) {
  const writer = await mediaFiles.createWriter(PATH);
  for (const chunk of chunks) await writer.write(Uint8Array.from(chunk));
  return writer;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await mediaFiles.deleteFile(PATH);
});

test("a path exists only after its writer commits", async () => {
  const writer = await writeChunks([1, 2]);
  expect(await mediaFiles.getSize(PATH)).toBeNull();

  await writer.commit();

  expect(await mediaFiles.getSize(PATH)).toBe(2);
});

test("a read past the end returns the remaining bytes", async () => {
  await (await writeChunks([1, 2], [3, 4])).commit();

  expect([...(await mediaFiles.readChunk(PATH, 1, 100))]).toEqual([2, 3, 4]);
});

test("an abort after the commit keeps the file", async () => {
  const writer = await writeChunks([1, 2]);
  await writer.commit();

  await writer.abort();

  expect(await mediaFiles.getSize(PATH)).toBe(2);
});

test("a path resolves after the app's files move to another root", async () => {
  await (await writeChunks([1])).commit();
  const newRoot = new Directory(Paths.cache, "new-root");
  new Directory(newRoot, "media").create({ intermediates: true });
  await new File(Paths.document, PATH).move(new File(newRoot, PATH));
  jest.spyOn(Paths, "document", "get").mockReturnValue(newRoot);

  expect(await mediaFiles.getUri(PATH)).toMatch(/new-root\/media\/day-1\.jpg$/);
});
