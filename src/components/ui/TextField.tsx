import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { BUTTON_HEIGHT, CARD_RADIUS } from "@/src/theme/metrics";
import type { ColorName } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";
import { FONTS } from "@/src/theme/typography";

import { Icon, type IconName } from "./Icon";
import { RETURN_KEY_PROPS } from "./keyboardActivation";
import { Text } from "./Text";
import { getLanguageProps, getLanguageStyle } from "./textLanguage";
import { useAnnouncement } from "./useAnnouncement";

export type TextFieldProps = Omit<TextInputProps, "onFocus"> & {
  label: string;
  /** Keeps the label for screen readers only, and drops the outline. For fields on the canvas. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  lang?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  lang,
  icon,
  trailing,
  style,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  // The placeholder is English, so the language applies only once there is a value.
  const valueLang = props.value ? lang : undefined;
  let borderColor: ColorName = isLabelHidden ? "line" : "outline";
  if (isFocused) borderColor = "graphic";
  if (error) borderColor = "bad";

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: colors[borderColor] },
          isFocused && { boxShadow: `0 0 0 1px ${colors[borderColor]}` },
        ]}
      >
        {icon ? <Icon name={icon} color="muted" /> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? "dark" : "light"}
          {...getLanguageProps(valueLang)}
          {...RETURN_KEY_PROPS}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.text },
            props.multiline && styles.multiline,
            getLanguageStyle(valueLang),
            style,
          ]}
        />
        {trailing}
      </View>
      {error ? (
        <Text variant="caption" color="bad" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 16,
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  input: {
    ...FONTS.regular,
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 2,
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 12,
    fontSize: 16,
    // The box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: "top" },
});
