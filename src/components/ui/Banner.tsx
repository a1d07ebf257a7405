import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_RADIUS, MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import type { ColorName } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";

import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const TONES = {
  info: { background: "tint", foreground: "ink", icon: "info-circle" },
  success: { background: "goodTint", foreground: "good", icon: "check-circle" },
  warning: { background: "warnTint", foreground: "warn", icon: "exclamation-triangle" },
  error: { background: "badTint", foreground: "bad", icon: "exclamation-circle" },
} satisfies Record<string, { background: ColorName; foreground: ColorName; icon: IconName }>;

type BannerProps = {
  tone: keyof typeof TONES;
  /** A bold sentence that opens the message. */
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

export function Banner({
  tone,
  title,
  message,
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground, icon: toneIcon } = TONES[tone];
  useAnnouncement(message);

  return (
    <View
      // Screen readers announce an alert when it mounts, and a status only when it changes.
      role={tone === "info" ? "status" : "alert"}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? toneIcon} color={foreground} />
      <View style={styles.body}>
        <Text variant="caption" color={foreground}>
          {title ? <Text variant="captionStrong" color={foreground}>{`${title} `}</Text> : null}
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="captionStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="times"
          label="Dismiss"
          color={foreground}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
  },
  body: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    alignSelf: "flex-start",
    marginTop: -8,
    marginBottom: -12,
  },
  actionLabel: { textDecorationLine: "underline" },
  dismiss: { margin: -12 },
});
