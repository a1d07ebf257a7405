import type { ReactElement } from "react";

import type { Word } from "@/core/records/types";
import { BOX_COUNT } from "@/core/records/word";
import { formatDueTime, formatNumber } from "@/core/text/format";
import { ListRow } from "@/src/components/ui/ListRow";
import { Petals } from "@/src/components/ui/Petals";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";
import { useNow } from "@/src/hooks/useNow";

export function WordProgressSection({ word }: { word: Word }): ReactElement {
  const now = useNow();
  return (
    <>
      <SectionTitle>Progress</SectionTitle>
      <RowGroup>
        <ListRow
          title={`Box ${word.box} of ${BOX_COUNT}`}
          subtitle={`Score ${word.score} of 100`}
          leading={<Petals filledCount={word.box} size={44} />}
        />
        <ListRow
          title="Next review"
          trailing={<Text color="muted">{formatDueTime(word.due_at, now)}</Text>}
        />
        <ListRow
          title="Reviews"
          trailing={<Text color="muted">{formatNumber(word.reviews)}</Text>}
        />
        <ListRow
          title="Lapses"
          subtitle="Times you didn't know it"
          trailing={<Text color="muted">{formatNumber(word.lapses)}</Text>}
        />
      </RowGroup>
    </>
  );
}
