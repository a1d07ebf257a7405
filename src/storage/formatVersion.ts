import { AppError } from "@/core/errors";

import type { JsonStorage } from "./JsonStorage";

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = "format_version";

/**
 * Marks a new store with the current format, and refuses one written by a later release, which
 * this one could corrupt. A change of format raises the version and migrates older stores here.
 */
export async function ensureFormatVersion(storage: JsonStorage): Promise<void> {
  const storedVersion = await storage.readValue(FORMAT_VERSION_KEY);
  if (typeof storedVersion !== "number") {
    await storage.write({ [FORMAT_VERSION_KEY]: FORMAT_VERSION });
  } else if (storedVersion > FORMAT_VERSION) {
    throw new AppError("storage_format_unsupported", { storedVersion });
  }
}
