import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const sharing = {
  /** Opens the system share sheet with a copy, named `fileName`, of the local file at `uri`. */
  async shareFile({ uri, fileName, mimeType }) {
    // The receiving app may read the copy after the sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, "shared");
    if (directory.exists) directory.delete();
    directory.create();

    const sharedFile = new File(directory, fileName);
    await new File(uri).copy(sharedFile);
    await shareAsync(sharedFile.uri, { mimeType });
  },
};
