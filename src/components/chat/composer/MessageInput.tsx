import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";

import { LANGUAGES, type LanguageCode } from "@/core/languages";
import { getLanguageProps, getLanguageStyle } from "@/src/components/ui/textLanguage";
import { useTheme } from "@/src/theme/ThemeProvider";
import { FONTS } from "@/src/theme/typography";

import { AUTO_GROW_STYLE, getSubmitKeyProps, INITIAL_FOCUS_PROPS } from "./inputProps";

type MessageInputProps = {
  lang: LanguageCode;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

export function MessageInput({ lang, onSubmit, ...props }: MessageInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // The placeholder is English, so the language applies only once there is a value.
  const valueLang = props.value ? lang : undefined;

  return (
    <TextInput
      {...props}
      {...getLanguageProps(valueLang)}
      {...getSubmitKeyProps(onSubmit)}
      {...INITIAL_FOCUS_PROPS}
      multiline
      aria-label="Message"
      placeholder={`Write in ${LANGUAGES[lang].name}`}
      placeholderTextColor={colors.muted}
      keyboardAppearance={isDark ? "dark" : "light"}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        AUTO_GROW_STYLE,
        getLanguageStyle(valueLang),
        { color: colors.text, backgroundColor: colors.canvas },
        { borderColor: isFocused ? colors.graphic : colors.canvas },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...FONTS.regular,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    borderWidth: 1.5,
    borderRadius: 24,
    fontSize: 16,
    // The border is the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
