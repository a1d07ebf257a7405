import type { ReactElement } from "react";

import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";

import { InteractionLayout, type InteractionProps } from "./InteractionLayout";
import { OptionList } from "./OptionList";
import { Question } from "./Question";

export function ReadingComprehension(props: InteractionProps<"reading_comp">): ReactElement {
  const { content, lang, result, onSubmit } = props;
  return (
    <InteractionLayout result={result} onSubmit={onSubmit}>
      <Card>
        <Text variant="reading" lang={lang}>
          {content.passage}
        </Text>
      </Card>
      <Question text={content.question} />
      <OptionList {...props} />
    </InteractionLayout>
  );
}
