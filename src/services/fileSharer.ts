import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface FileSharer {
  /** Offers `json` to the user as a file, through the system's share sheet. */
  shareJson(fileName: string, json: string): Promise<void>;
}

export function createDeviceFileSharer(): FileSharer {
  return {
    async shareJson(fileName, json) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      await file.write(json);
      await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    },
  };
}
