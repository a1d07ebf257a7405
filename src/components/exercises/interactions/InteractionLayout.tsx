import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ItemContent } from "@/core/exercises/items";
import type { LanguageCode } from "@/core/languages";
import type { ExerciseType } from "@/core/records/exercise";
import { Button } from "@/src/components/ui/Button";
import { Footer } from "@/src/components/ui/Footer";
import { CONTENT_GAP, ScrollContent } from "@/src/components/ui/ScrollContent";
import type { GradedResponse } from "@/src/services/exerciseProgress";

import { ResponseRefContext, useResponseScroll } from "./useResponseScroll";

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
  const { contentRef, responseRef, scrollViewProps } = useResponseScroll();
  return (
    <>
      {/* An answered item has no enabled control, so the area itself must take focus to scroll. */}
      <ScrollContent {...scrollViewProps} tabIndex={result ? 0 : undefined}>
        <View ref={contentRef} style={styles.content}>
          <ResponseRefContext value={responseRef}>{children}</ResponseRefContext>
        </View>
      </ScrollContent>
      {!result && response !== undefined && (
        <Footer isBar>
          <Button label="Check" disabled={!response} onPress={() => onSubmit(response)} />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CONTENT_GAP },
});
