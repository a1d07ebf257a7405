import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { ConfirmDialog } from "./ConfirmDialog";

/** Asks before the screen is left with unsaved text. Leave with `replace` or `popTo` after a save. */
export function DiscardGuard({ hasUnsavedText }: { hasUnsavedText: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    if (action.type === "REPLACE" || action.type === "POP_TO") navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard what you typed?"
      message="It hasn't been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
