import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ITEMS_PER_SET } from "@/core/records/exercise";
import type { ExerciseAttempt, ExerciseSet } from "@/core/records/types";
import { formatCount, formatPastTime } from "@/core/text/format";
import { TouchableCard } from "@/src/components/ui/Card";
import type { IconName } from "@/src/components/ui/Icon";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { IconButton } from "@/src/components/ui/IconButton";
import { ListRow } from "@/src/components/ui/ListRow";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { useNow } from "@/src/hooks/useNow";
import { useLocalValue } from "@/src/hooks/useRecords";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { defineSetProgress } from "@/src/services/exerciseProgress";

import { EXERCISE_VIEWS } from "../exerciseViews";
import { formatScore } from "../ScoreCard";
import { useAttempts } from "../useAttempts";
import { useSetTitle } from "../useSetTitle";

const SOURCE_ICONS: Record<ExerciseSet["source_kind"], IconName> = {
  words: "layer-group",
  item: "book-open",
  grammar: "spell-check",
};

function getStatus(
  answeredCount: number,
  attempt: ExerciseAttempt | undefined,
): { label: string; progress: number } {
  if (answeredCount > 0) {
    return {
      label: `Continue at ${answeredCount + 1} of ${ITEMS_PER_SET}`,
      progress: answeredCount / ITEMS_PER_SET,
    };
  }
  return attempt
    ? { label: formatScore(attempt), progress: attempt.correct / attempt.total }
    : { label: "Not started", progress: 0 };
}

export function SetCard({
  set,
  onDelete,
}: {
  set: ExerciseSet;
  onDelete: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const { title, titleLang } = useSetTitle(set);
  const attempts = useAttempts(set.id);
  const { answeredCount } = useLocalValue(defineSetProgress(set.id));
  const status = getStatus(answeredCount, attempts.at(0));
  const details = [
    formatPastTime(set.created_at, now),
    set.types.length === 1
      ? EXERCISE_VIEWS[set.types[0]].title
      : formatCount(set.types.length, "type"),
    ...(attempts.length > 1 ? [formatCount(attempts.length, "try", "tries")] : []),
  ];

  return (
    <View style={styles.container}>
      <TouchableCard
        onPress={() => navigation.navigate("ExerciseSet", { setId: set.id })}
        style={styles.card}
      >
        <ListRow
          title={title}
          titleLang={titleLang}
          subtitle={details.join(" · ")}
          numberOfLines={2}
          leading={<IconBadge icon={SOURCE_ICONS[set.source_kind]} />}
          style={styles.row}
        />
        <View style={styles.status}>
          <ProgressBar progress={status.progress} label={status.label} style={styles.bar} />
          <Text variant="captionStrong" color="ink" style={styles.statusLabel}>
            {status.label}
          </Text>
        </View>
      </TouchableCard>
      <IconButton
        icon="trash-alt"
        label={`Delete ${title}`}
        color="muted"
        isOutlined
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 12 },
  card: { padding: 0, paddingTop: 4 },
  row: { paddingRight: 48 },
  status: { flexDirection: "row", alignItems: "center", gap: 12, padding: 16, paddingTop: 0 },
  bar: { flex: 1 },
  statusLabel: { minWidth: 96, textAlign: "right" },
  deleteButton: { position: "absolute", top: 8, right: 4 },
});
