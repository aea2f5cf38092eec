import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/lib/dependencies';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const fileSharer: FileSharer = {
  async writeTemporaryFile(fileName, bytes) {
    const directory = getTemporaryDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    return file.uri;
  },

  shareFile: (uri, { mimeType, uniformTypeIdentifier }) =>
    shareAsync(uri, { mimeType, UTI: uniformTypeIdentifier }),

  async deleteTemporaryFiles() {
    const directory = getTemporaryDirectory();
    if (directory.exists) directory.delete();
  },
};
