import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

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
  return (
    <>
      {/* An answered item has no enabled control, so the keyboard needs the area itself to scroll. */}
      <ScrollContent tabIndex={result ? 0 : undefined}>{children}</ScrollContent>
      {!result && (
        <Footer style={styles.footer}>
          <Button
            label="I don't know"
            variant="text"
            onPress={() => onSubmit("")}
            style={styles.button}
          />
          {response !== undefined && (
            <Button
              label="Check"
              disabled={!response}
              onPress={() => onSubmit(response)}
              style={styles.button}
            />
          )}
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row" },
  button: { flex: 1 },
});
