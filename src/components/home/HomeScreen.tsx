import type { ReactElement } from "react";

import { Screen } from "@/src/components/ui/Screen";
import { TabHeader } from "@/src/components/ui/TabHeader";

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Home" />
    </Screen>
  );
}
