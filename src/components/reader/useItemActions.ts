import type { LibraryItem } from "@/core/records/types";
import type { MenuAction } from "@/src/components/ui/MenuRow";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useServices } from "@/src/hooks/useServices";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

/** The ways to practise a document, offered by the menu and the last page. */
export function usePracticeActions(itemId: string): MenuAction[] {
  const navigation = useAppNavigation();
  const availability = useIsOnline() ? {} : { isDisabled: true, description: "Needs a connection" };
  return [
    {
      label: "Talk about this",
      icon: "comment",
      onPress: () => navigation.navigate("NewConversation", { itemId }),
      ...availability,
    },
    {
      label: "Make exercises",
      icon: "puzzle-piece",
      onPress: () => navigation.navigate("NewExerciseSet", { itemId }),
      ...availability,
    },
  ];
}

/** Returns undefined unless the item has an original file and the app has a media store. */
export function useOriginalPageAction(
  item: LibraryItem,
  pageNumber: number,
): MenuAction | undefined {
  const navigation = useAppNavigation();
  const { mediaStore } = useServices();
  if (!item.file_key || !mediaStore) return undefined;
  return {
    label: "Original page",
    icon: "file-pdf",
    onPress: () => navigation.navigate("OriginalPage", { itemId: item.id, page: pageNumber }),
  };
}
