import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Opens the share sheet. The file stays in the cache, because the receiving app reads it later. */
export async function exportCsvFile(fileName: string, csv: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(csv);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
