import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Opens the system's file picker, on every type: Android's providers give CSV files many.
 * @returns {Promise<{name: string, size: number, read: () => Promise<ArrayBuffer>}|null>} null if none was chosen
 */
export async function pickFile() {
  const { result: file } = await File.pickFileAsync({ multipleFiles: false });
  return file && { name: file.name, size: file.size, read: () => file.arrayBuffer() };
}

/** Opens the share sheet on a CSV file. It stays in the cache, since the app that takes it may read it later. */
export async function deliverCsv(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle: name });
}
