import type { ItemKind } from "@/core/records/library";
import type { IconName } from "@/src/components/ui/Icon";

export const ITEM_KIND_ICONS: Record<ItemKind, IconName> = {
  video: "play",
  pdf: "file-pdf",
  text: "align-left",
};
