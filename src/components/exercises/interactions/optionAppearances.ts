import type { IconName } from "@/src/components/ui/Icon";
import type { ColorName } from "@/src/theme/theme";

export type OptionState = "plain" | "placed" | "correct" | "incorrect";

type OptionAppearance = {
  background: ColorName;
  border: ColorName;
  foreground: ColorName;
  mark?: { icon: IconName; label: string };
};

export const OPTION_APPEARANCES: Record<OptionState, OptionAppearance> = {
  plain: { background: "card", border: "card", foreground: "text" },
  placed: { background: "tint", border: "tint", foreground: "ink" },
  correct: {
    background: "goodTint",
    border: "good",
    foreground: "good",
    mark: { icon: "check", label: "right answer" },
  },
  incorrect: {
    background: "badTint",
    border: "bad",
    foreground: "bad",
    mark: { icon: "times", label: "wrong answer" },
  },
};
