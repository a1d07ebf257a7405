import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { ToastControlsContext, type ToastAction, type ToastControls } from "@/src/hooks/useToast";
import { CARD_RADIUS, MIN_TOUCH_SIZE, SCREEN_MARGIN } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import { FadeIn } from "./FadeIn";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const TOAST_DURATION_MS = 5000;
const OFFSET_BELOW_HEADER = 76;

type Toast = { message: string; action?: ToastAction };

type ToastState = { toast?: Toast; activeOutletId?: string; dismissToast: () => void };

const ToastStateContext = createContext<ToastState>({ dismissToast: () => undefined });

/** Registers an outlet and returns the function that unregisters it. */
const RegisterOutletContext = createContext<((outletId: string) => () => void) | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const dismissToast = (): void => setToast(undefined);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const [controls] = useState<ToastControls>(() => ({
    showToast: (message, action) => {
      const newToast = { message, action };
      setToast(newToast);
      return () =>
        setToast((currentToast) => (currentToast === newToast ? undefined : currentToast));
    },
    showError: (error) => setToast({ message: getErrorMessage(error) }),
  }));

  const [registerOutlet] = useState(() => (outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  });

  return (
    <ToastControlsContext value={controls}>
      <RegisterOutletContext value={registerOutlet}>
        <ToastStateContext value={{ toast, activeOutletId: outletIds.at(-1), dismissToast }}>
          {children}
          <ToastOutlet />
        </ToastStateContext>
      </RegisterOutletContext>
    </ToastControlsContext>
  );
}

/** Draws the current toast if this is the most recently mounted outlet, that of the top window. */
export function ToastOutlet(): ReactElement | null {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { toast, activeOutletId, dismissToast } = use(ToastStateContext);
  const registerOutlet = use(RegisterOutletContext);
  const outletId = useId();

  useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);

  if (!toast || outletId !== activeOutletId) return null;

  const runAction = (): void => {
    dismissToast();
    toast.action?.onPress();
  };
  return (
    <View style={[styles.outlet, { top: top + OFFSET_BELOW_HEADER }]}>
      <FadeIn
        key={toast.message}
        offsetY={-12}
        role="alert"
        aria-live="polite"
        style={[styles.toast, { backgroundColor: colors.text }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={dismissToast} style={styles.message}>
          <Text variant="caption" color="canvas">
            {toast.message}
          </Text>
        </Pressable>
        {toast.action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="label" color="canvas">
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    paddingHorizontal: 16,
    borderRadius: CARD_RADIUS,
    boxShadow: "0 4px 16px rgba(14, 12, 20, 0.24)",
  },
  message: { flexShrink: 1, maxWidth: 420, paddingVertical: 12 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
