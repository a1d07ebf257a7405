import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ExerciseItem } from "@/core/exercises/items";
import type { ExerciseType } from "@/core/records/exercise";
import type { ExerciseSet } from "@/core/records/types";
import { FadeIn } from "@/src/components/ui/FadeIn";
import { IconButton } from "@/src/components/ui/IconButton";
import { ProgressHeader } from "@/src/components/ui/ProgressHeader";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

import { EXERCISE_VIEWS, type ExerciseView } from "./exerciseViews";
import { FeedbackPanel } from "./FeedbackPanel";
import type { InteractionProps } from "./interactions/InteractionLayout";
import { ItemHeading } from "./ItemHeading";
import { useActiveAttempt } from "./useActiveAttempt";

type ActiveAttemptProps = { set: ExerciseSet; items: ExerciseItem[]; onFinish: () => void };

export function ActiveAttempt({ set, items, onFinish }: ActiveAttemptProps): ReactElement {
  const navigation = useAppNavigation();
  const { index, feedback, submitResponse, showNextItem } = useActiveAttempt(set, items);
  const item = items[index];
  const isLastItem = index === items.length - 1;
  const { title } = EXERCISE_VIEWS[item.type];
  useAnnouncement(`${title}, ${index + 1} of ${items.length}`);

  return (
    <>
      <ProgressHeader stepNumber={index + 1} stepCount={items.length}>
        <IconButton icon="times" label="Close" color="text" onPress={() => navigation.goBack()} />
      </ProgressHeader>
      <ItemHeading title={title} onSkip={feedback ? undefined : () => submitResponse("")} />
      <FadeIn key={index} offsetY={12} style={styles.item}>
        <ItemInteraction
          type={item.type}
          content={item.content}
          lang={set.lang}
          result={feedback}
          onSubmit={submitResponse}
        />
      </FadeIn>
      {feedback && (
        <FeedbackPanel
          item={item}
          lang={set.lang}
          feedback={feedback}
          continueLabel={isLastItem ? "See results" : "Continue"}
          onContinue={isLastItem ? onFinish : showNextItem}
        />
      )}
    </>
  );
}

function ItemInteraction<T extends ExerciseType>({
  type,
  ...props
}: InteractionProps<T> & { type: T }): ReactElement {
  const { Interaction }: ExerciseView<T> = EXERCISE_VIEWS[type];
  return <Interaction {...props} />;
}

const styles = StyleSheet.create({
  item: { flex: 1 },
});
