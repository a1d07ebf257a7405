import type { ReactElement } from "react";

import { formatDueTime } from "@/core/text/format";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Header } from "@/src/components/ui/Header";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { useNow } from "@/src/hooks/useNow";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

export function NothingDueScreen({
  nextDueTime,
}: {
  nextDueTime: number | undefined;
}): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const content =
    nextDueTime === undefined
      ? {
          icon: "layer-group",
          title: "No words to review yet",
          message: "Tap a word while you read, or hold one in a chat. It will be waiting here.",
        }
      : {
          icon: "check",
          title: "All caught up",
          message: `Your next word is due ${formatDueTime(nextDueTime, now)}.`,
        };

  return (
    <Screen>
      <Header title="Review" />
      <ScrollContent>
        <EmptyState {...content}>
          <Button
            label="Add a word"
            icon="plus"
            variant="secondary"
            onPress={() => navigation.navigate("AddWord")}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
