import type { FileSharer } from "@/services/fileSharer";

type SharedFile = { fileName: string; json: string };

export function createFakeFileSharer(): FileSharer & { sharedFiles: SharedFile[] } {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareJson(fileName, json) {
      sharedFiles.push({ fileName, json });
    },
  };
}
