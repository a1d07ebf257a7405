import type { ReactElement } from "react";

import type { Word } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Text } from "@/src/components/ui/Text";
import { WordRow } from "@/src/components/words/WordRow";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

type SavedWordsProps = { conversationId: string; words: Word[] };

export function SavedWords({ conversationId, words }: SavedWordsProps): ReactElement {
  const navigation = useAppNavigation();
  if (words.length === 0) {
    return <Text color="muted">None yet. Press and hold any word in the chat to save it.</Text>;
  }
  return (
    <>
      <RowGroup>
        {words.map((word) => (
          <WordRow key={word.id} word={word} />
        ))}
      </RowGroup>
      <Button
        label="Review these words"
        onPress={() => navigation.navigate("Review", { conversationId })}
      />
    </>
  );
}
