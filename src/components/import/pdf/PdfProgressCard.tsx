import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { BYTES_PER_MEGABYTE } from "@/core/contracts/pdf";
import { LANGUAGES, type LanguageCode } from "@/core/languages";
import { formatPercent } from "@/core/text/format";
import { Card } from "@/src/components/ui/Card";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import type { PdfFile } from "@/src/services/pdfImport";
import { useTheme } from "@/src/theme/ThemeProvider";

type PdfProgressCardProps = { file: PdfFile; lang: LanguageCode; progress: number };

function formatFileSize(byteCount: number): string {
  return `${Math.max(byteCount / BYTES_PER_MEGABYTE, 0.1).toFixed(1)} MB`;
}

export function PdfProgressCard({ file, lang, progress }: PdfProgressCardProps): ReactElement {
  const { colors } = useTheme();
  const isUploaded = progress === 1;
  const status = isUploaded ? "Reading the pages…" : "Uploading…";
  useAnnouncement(status);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconBadge icon="file-pdf" />
        <View style={styles.fill}>
          <Text variant="label" numberOfLines={2} style={styles.fileName}>
            {file.name}
          </Text>
          <Text variant="caption" color="muted">
            {`${LANGUAGES[lang].name} · ${formatFileSize(file.bytes.length)}`}
          </Text>
        </View>
      </View>
      <ProgressBar progress={progress} label="Upload progress" isAnimated />
      <View style={styles.row}>
        <Text variant="caption" color="muted" aria-live="polite" style={styles.fill}>
          {status}
        </Text>
        {isUploaded ? (
          <ActivityIndicator color={colors.graphic} aria-hidden />
        ) : (
          <Text variant="captionStrong">{formatPercent(progress)}</Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  fill: { flex: 1 },
  fileName: { textAlign: "left" },
});
