import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "error" | "ref"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A `TextField` bound to a react-hook-form field, with its validation error beside it. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
