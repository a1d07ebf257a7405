import type { ComponentProps, MouseEvent, ReactElement } from "react";

type ButtonProps = Omit<ComponentProps<"button">, "disabled"> & { isDisabled: boolean };

/** Uses `aria-disabled`, because `disabled` would drop the keyboard focus during a request. */
export function Button({ isDisabled, onClick, ...props }: ButtonProps): ReactElement {
  // Enter in a field also submits its form through a click on the submit button.
  const cancelClick = (event: MouseEvent): void => event.preventDefault();
  return (
    <button {...props} aria-disabled={isDisabled} onClick={isDisabled ? cancelClick : onClick} />
  );
}
