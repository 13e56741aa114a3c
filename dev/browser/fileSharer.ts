import type { FileSharer } from "@/services/fileSharer";

/** Downloads the file, in place of the share sheet. */
export function createBrowserFileSharer(): FileSharer {
  return {
    async shareJson(fileName, json) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
