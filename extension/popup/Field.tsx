import { useId, type ComponentProps, type ReactElement } from "react";

type FieldProps = ComponentProps<"input"> & { label: string; error: string | undefined };

export function Field({ label, error, ...props }: FieldProps): ReactElement {
  const inputId = useId();
  const errorId = useId();
  return (
    <div className="field">
      <label htmlFor={inputId}>{label}</label>
      <input
        {...props}
        id={inputId}
        aria-invalid={error !== undefined}
        aria-describedby={error && errorId}
      />
      {error ? (
        <p id={errorId} role="alert" className="field-error">
          {error}
        </p>
      ) : null}
    </div>
  );
}
