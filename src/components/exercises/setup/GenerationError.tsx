import type { ReactElement } from "react";

import type { ExerciseSource } from "@/core/contracts/exercises";
import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { getErrorCode } from "@/core/errors";
import { MIN_SOURCE_CHARACTER_COUNT, MIN_SOURCE_WORD_COUNT } from "@/core/exercises/sourceLimits";
import { Banner } from "@/src/components/ui/Banner";
import { ErrorBanner } from "@/src/components/ui/ErrorBanner";
import { Text } from "@/src/components/ui/Text";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

type GenerationErrorProps = { error: Error; source: ExerciseSource; onDismiss: () => void };

export function GenerationError({ error, source, onDismiss }: GenerationErrorProps): ReactElement {
  const navigation = useAppNavigation();
  if (getErrorCode(error) !== "source_too_small") return <ErrorBanner error={error} />;

  const isWordsSource = source.kind === "words";
  const openAddWord = (): void => {
    onDismiss();
    navigation.navigate("AddWord");
  };

  return (
    <>
      <Banner
        tone="warning"
        message={getErrorMessage(error)}
        action={isWordsSource ? { label: "Add a word", onPress: openAddWord } : undefined}
      />
      <Text variant="caption" color="muted" isCentered>
        {isWordsSource
          ? `Exercises need at least ${MIN_SOURCE_WORD_COUNT} saved words.`
          : `Choose a source with at least ${MIN_SOURCE_CHARACTER_COUNT} characters.`}
      </Text>
    </>
  );
}
