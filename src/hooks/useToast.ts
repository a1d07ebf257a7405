import { createContext, use } from "react";

export type ToastAction = { label: string; onPress: () => void };

export type ToastControls = {
  /** Returns a function that dismisses this toast early. */
  showToast: (message: string, action?: ToastAction) => () => void;
  /** Shows the learner-facing message for any thrown value. */
  showError: (error: unknown) => void;
};

export const ToastControlsContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = use(ToastControlsContext);
  if (!controls) throw new Error("useToast requires a ToastProvider");
  return controls;
}
