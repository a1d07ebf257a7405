import type { PropsWithChildren, ReactElement } from "react";

import type { ItemContent } from "@/core/exercises/items";
import type { LanguageCode } from "@/core/languages";
import type { ExerciseType } from "@/core/records/exercise";
import { Button } from "@/src/components/ui/Button";
import { Footer } from "@/src/components/ui/Footer";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import type { GradedResponse } from "@/src/services/exerciseProgress";

export type AnswerProps = {
  lang: LanguageCode;
  /** Undefined until the item is answered. */
  result: GradedResponse | undefined;
  onSubmit: (response: string) => void;
};

export type InteractionProps<T extends ExerciseType> = AnswerProps & { content: ItemContent<T> };

type InteractionLayoutProps = PropsWithChildren<
  Omit<AnswerProps, "lang"> & {
    /** What Check submits; empty while incomplete. When omitted, Check is not shown. */
    response?: string;
  }
>;

export function InteractionLayout({
  response,
  result,
  onSubmit,
  children,
}: InteractionLayoutProps): ReactElement {
  return (
    <>
      {/* An answered item has no enabled control, so the area itself must take focus to scroll. */}
      <ScrollContent tabIndex={result ? 0 : undefined}>{children}</ScrollContent>
      {!result && response !== undefined && (
        <Footer isBar>
          <Button label="Check" disabled={!response} onPress={() => onSubmit(response)} />
        </Footer>
      )}
    </>
  );
}
