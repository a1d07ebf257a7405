import type { ReactElement } from "react";

import { Screen } from "@/src/components/ui/Screen";
import { TabHeader } from "@/src/components/ui/TabHeader";

export function WordsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Words" />
    </Screen>
  );
}
