import { z } from "zod";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { AppError, errorPayloadSchema } from "@/core/errors";
import { MAX_TITLE_LENGTH, type ItemKind } from "@/core/records/library";
import type { LibraryItem } from "@/core/records/types";

export const ITEM_KIND_LABELS: Record<ItemKind, string> = {
  video: "Video",
  pdf: "PDF",
  text: "Text",
};

export const optionalTitleSchema = z
  .string()
  .overwrite((title) => title.replace(/\s+/g, " ").trim())
  .max(MAX_TITLE_LENGTH, `A title can have up to ${MAX_TITLE_LENGTH} characters.`);

export const titleSchema = optionalTitleSchema.min(1, "Enter a title.");

function getLastUsedTime(item: LibraryItem): number {
  return item.last_opened_at ?? item.created_at;
}

export function sortItemsByRecency(items: readonly LibraryItem[]): LibraryItem[] {
  return [...items].sort((a, b) => getLastUsedTime(b) - getLastUsedTime(a));
}

export function isItemInProgress(item: LibraryItem): boolean {
  return item.status === "ready" && item.progress > 0 && item.progress < 1;
}

export function getFailureMessage(item: LibraryItem): string {
  const code = errorPayloadSchema.shape.code.catch("internal").parse(item.failure_code);
  return getErrorMessage(new AppError(code));
}
