import { useRef, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, type ScrollView } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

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
    /** What Check submits; empty while incomplete. Omitted when one tap answers the item. */
    response?: string;
  }
>;

export function InteractionLayout({
  response,
  result,
  onSubmit,
  children,
}: InteractionLayoutProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  // The area shrinks as the keyboard opens, and a text field is always the last child.
  const revealTextField = (): void => {
    if (isKeyboardVisible) scrollView.current?.scrollToEnd({ animated: false });
  };

  return (
    <>
      <ScrollContent
        ref={scrollView}
        // An answered item has no enabled control, so the area itself must take focus to scroll.
        tabIndex={result ? 0 : undefined}
        onLayout={revealTextField}
        contentContainerStyle={isKeyboardVisible && styles.aboveKeyboard}
      >
        {children}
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
  aboveKeyboard: { paddingBottom: 8 },
});
