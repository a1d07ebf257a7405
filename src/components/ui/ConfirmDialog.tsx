import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SCREEN_MARGIN, SHEET_RADIUS } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import { Button } from "./Button";
import { FadeIn } from "./FadeIn";
import { ModalOverlay } from "./ModalOverlay";
import { Text } from "./Text";

type ConfirmDialogProps = PropsWithChildren<{
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirming?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}>;

/** Asks before an action that destroys data. It is open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isConfirming,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ModalOverlay label={title} justifyContent="center" onClose={onCancel}>
      <FadeIn offsetY={12} style={[styles.dialog, { backgroundColor: colors.card }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
          {children}
          <Button
            label={confirmLabel}
            variant="destructive"
            isLoading={isConfirming}
            onPress={onConfirm}
            style={styles.confirm}
          />
          <Button label={cancelLabel} variant="text" onPress={onCancel} />
        </ScrollView>
      </FadeIn>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: "center",
    width: "88%",
    maxWidth: 400,
    marginBottom: 24,
    borderRadius: SHEET_RADIUS,
  },
  content: { gap: 8, padding: 24, paddingBottom: 12 },
  confirm: { marginTop: SCREEN_MARGIN - 8 },
});
