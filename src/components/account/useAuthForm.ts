import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

import { decodeAuthError } from "@/core/account/authErrors";
import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import type { AppError, ErrorCode } from "@/core/errors";

const FIELD_NAMES_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  email_in_use: "email",
  invalid_credentials: "password",
  weak_password: "password",
  code_incorrect: "code",
  code_expired: "code",
};

type AuthForm<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  formError: AppError | null;
};

/** A validated form whose server errors appear beside the field that they concern. */
export function useAuthForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  onSubmit: (values: Values) => Promise<unknown>,
): AuthForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });

  const { mutate, isPending, error } = useMutation<unknown, AppError, Values>({
    mutationFn: (values) =>
      onSubmit(values).catch((cause) => Promise.reject(decodeAuthError(cause))),
    onError: (submitError) => {
      const fieldName = FIELD_NAMES_BY_ERROR_CODE[submitError.code];
      const message = getErrorMessage(submitError);
      if (fieldName) form.setError(fieldName as FieldPath<Values>, { message });
    },
  });

  const submitForm = (): void => {
    if (!isPending) void form.handleSubmit((values) => mutate(values))();
  };
  const isFieldError = error !== null && error.code in FIELD_NAMES_BY_ERROR_CODE;
  return { form, submitForm, isSubmitting: isPending, formError: isFieldError ? null : error };
}
