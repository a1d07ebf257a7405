import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable, type TouchableProps } from "@/src/components/ui/Touchable";
import { BUTTON_HEIGHT, CARD_RADIUS, CARD_SHADOW, MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";
import type { TextVariant } from "@/src/theme/typography";

import { OPTION_APPEARANCES, type OptionState } from "./optionAppearances";

type AnswerOptionProps = Pick<TouchableProps, "disabled" | "onPress"> & {
  text: string;
  lang: string;
  state?: OptionState;
  variant?: TextVariant;
  /** Set inside a card, where the option has no shadow of its own. */
  isFlat?: boolean;
};

export function AnswerOption({
  text,
  lang,
  state = "plain",
  variant = "label",
  isFlat,
  ...props
}: AnswerOptionProps): ReactElement {
  const { colors } = useTheme();
  const { background, border, foreground, mark } = OPTION_APPEARANCES[state];
  return (
    <Touchable
      {...props}
      aria-label={mark && `${text}, ${mark.label}`}
      style={[
        styles.option,
        isFlat ? styles.flat : styles.raised,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      <Text variant={variant} color={foreground} lang={lang} style={styles.text}>
        {text}
      </Text>
      {mark && <Icon name={mark.icon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
  },
  raised: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 16, boxShadow: CARD_SHADOW },
  flat: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10 },
  text: { flex: 1, minWidth: 0 },
});
