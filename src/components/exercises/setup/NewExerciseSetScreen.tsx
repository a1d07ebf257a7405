import type { ReactElement } from "react";

import { MissingRecordScreen } from "@/src/components/ui/MissingRecordScreen";
import { useRecord } from "@/src/hooks/useRecords";
import type { ScreenProps } from "@/src/navigation/routes";

import { ExerciseSetForm } from "./ExerciseSetForm";
import { PatternSetLoader } from "./PatternSetLoader";

export function NewExerciseSetScreen({ route }: ScreenProps<"NewExerciseSet">): ReactElement {
  const { itemId, patternId } = route.params ?? {};
  const pattern = useRecord("grammarPatterns", patternId);

  if (!patternId) return <ExerciseSetForm initialItemId={itemId} />;
  return pattern ? (
    <PatternSetLoader pattern={pattern} />
  ) : (
    <MissingRecordScreen recordName="grammar pattern" />
  );
}
