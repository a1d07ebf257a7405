import type { ReactElement } from "react";
import { Linking, StyleSheet, View } from "react-native";

import { webUrlSchema } from "@/core/video/playback";
import { Banner } from "@/src/components/ui/Banner";
import { Chip } from "@/src/components/ui/Chip";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useToast } from "@/src/hooks/useToast";

import type { PlayerFailure } from "./Player";

const TRANSCRIPT_MESSAGE = "You can still read the lines, hear them spoken and save words.";

type VideoNoticeProps = {
  /** Null if no player has failed: the device is offline, or the item has no stream. */
  failure: PlayerFailure | null;
  sourceUrl: string | null;
  onRetry: () => void;
};

export function VideoNotice({ failure, sourceUrl, onRetry }: VideoNoticeProps): ReactElement {
  const isOnline = useIsOnline();
  const { showError } = useToast();
  const siteUrl = webUrlSchema.safeParse(sourceUrl).data;

  if (!isOnline) {
    return (
      <View style={styles.notice}>
        <OfflineBanner message={TRANSCRIPT_MESSAGE} />
      </View>
    );
  }
  return (
    <View style={styles.notice}>
      <Banner
        tone="warning"
        icon="video-slash"
        title={
          failure === "embedding_disabled"
            ? "This video only plays on its own site."
            : "The video won't play here."
        }
        message={TRANSCRIPT_MESSAGE}
      />
      <View style={styles.actions}>
        {failure === "load_failed" && (
          <Chip variant="tinted" icon="redo" label="Try again" onPress={onRetry} />
        )}
        {siteUrl ? (
          <Chip
            variant="tinted"
            icon="external-link-alt"
            label="Open its site"
            onPress={() => Linking.openURL(siteUrl).catch(showError)}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 4, paddingHorizontal: 12, paddingVertical: 4 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
