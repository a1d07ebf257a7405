import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/src/theme/theme";

import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export type ListRowProps = Omit<TouchableProps, "children"> & {
  title: string;
  titleLang?: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleLang?: string;
  /** Truncates the title and the subtitle. */
  numberOfLines?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** A row is pressable only when it has `onPress`. */
export function ListRow({
  title,
  titleLang,
  titleColor,
  subtitle,
  subtitleLang,
  numberOfLines,
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text
          variant="label"
          color={touchableProps.disabled ? "muted" : titleColor}
          lang={titleLang}
          numberOfLines={numberOfLines}
          style={styles.text}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="muted"
            lang={subtitleLang}
            numberOfLines={numberOfLines}
            style={styles.text}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  // Right-to-left text keeps its direction but lines up with the other rows.
  text: { textAlign: "left" },
});
