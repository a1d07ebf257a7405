import { useState, type ReactElement } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";

import { MIN_PASSWORD_LENGTH } from "@/core/account/credentials";
import { FormTextField } from "@/src/components/ui/FormTextField";
import { IconButton } from "@/src/components/ui/IconButton";
import type { TextFieldProps } from "@/src/components/ui/TextField";
import { FONTS } from "@/src/theme/typography";

type FieldProps<Values extends FieldValues> = Partial<
  Pick<TextFieldProps, "label" | "autoFocus" | "returnKeyType" | "onSubmitEditing">
> & { control: Control<Values>; name: FieldPath<Values> };

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: "none",
  autoCorrect: false,
  returnKeyType: "go",
  submitBehavior: "submit",
} satisfies Partial<TextFieldProps>;

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      label="Email"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: FieldProps<Values> & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      label="Password"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? "new-password" : "current-password"}
      trailing={
        <IconButton
          icon={isVisible ? "eye-slash" : "eye"}
          label={isVisible ? "Hide password" : "Show password"}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      label="Code"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { ...FONTS.semibold, fontSize: 24, letterSpacing: 6 },
});
