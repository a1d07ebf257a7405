import type { ReactElement } from "react";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { Screen } from "@/src/components/ui/Screen";

export function OtherTabScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="window-restore"
        title="Verbena is open in another tab"
        message="Close that tab, and you'll continue here."
      />
    </Screen>
  );
}
