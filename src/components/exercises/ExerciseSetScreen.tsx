import { useState, type ReactElement } from "react";

import { parseItems, type ExerciseItem } from "@/core/exercises/items";
import type { ExerciseSet } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Header } from "@/src/components/ui/Header";
import { MissingRecordScreen } from "@/src/components/ui/MissingRecordScreen";
import { Screen } from "@/src/components/ui/Screen";
import { useLocalValue, useRecord } from "@/src/hooks/useRecords";
import type { ScreenProps } from "@/src/navigation/routes";
import { defineSetProgress } from "@/src/services/exerciseProgress";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { ActiveAttempt } from "./ActiveAttempt";
import { AttemptResults } from "./AttemptResults";
import { useAttempts } from "./useAttempts";

export function ExerciseSetScreen({ route, navigation }: ScreenProps<"ExerciseSet">): ReactElement {
  const set = useRecord("exerciseSets", route.params.setId);
  if (!set) return <MissingRecordScreen recordName="exercise set" />;

  const items = parseItems(set.items);
  return (
    <ThemeProvider lang={set.lang}>
      <Screen>
        {items ? (
          <SetContent key={set.id} set={set} items={items} />
        ) : (
          <>
            <Header />
            <EmptyState
              icon="puzzle-piece"
              title="This set can't be opened"
              message="It may have been made by a newer version of Verbena. Update the app, or make a new set."
            >
              <Button label="Make a new set" onPress={() => navigation.replace("NewExerciseSet")} />
            </EmptyState>
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}

function SetContent({ set, items }: { set: ExerciseSet; items: ExerciseItem[] }): ReactElement {
  const attempts = useAttempts(set.id);
  const { answeredCount } = useLocalValue(defineSetProgress(set.id));
  const [isAnswering, setIsAnswering] = useState(answeredCount > 0 || attempts.length === 0);

  return isAnswering ? (
    <ActiveAttempt set={set} items={items} onFinish={() => setIsAnswering(false)} />
  ) : (
    <AttemptResults
      set={set}
      items={items}
      attempts={attempts}
      onRetry={() => setIsAnswering(true)}
    />
  );
}
