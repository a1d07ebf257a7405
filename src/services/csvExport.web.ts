/** Downloads the file, because expo-sharing cannot share a local file in a browser. */
export async function exportCsvFile(fileName: string, csv: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([csv], { type: "text/csv" }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
