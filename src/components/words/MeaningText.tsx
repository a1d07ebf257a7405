import type { ReactElement } from "react";

import type { Meaning } from "@/core/contracts/dictionary";
import { Text } from "@/src/components/ui/Text";
import { useProfile } from "@/src/hooks/useRecords";

export function MeaningText({ meaning }: { meaning: Meaning }): ReactElement {
  const { native_lang } = useProfile();
  return (
    <>
      {meaning.translation ? (
        <Text variant="title" lang={native_lang}>
          {meaning.translation}
        </Text>
      ) : null}
      {meaning.definition ? (
        <Text variant="caption" color="muted" lang={native_lang}>
          {meaning.definition}
        </Text>
      ) : null}
    </>
  );
}
