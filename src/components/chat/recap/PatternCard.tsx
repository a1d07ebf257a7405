import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PatternCorrections } from "@/core/chat/recap";
import type { LanguageCode } from "@/core/languages";
import { deriveGrammarPatternId } from "@/core/records/ids";
import { formatCount } from "@/core/text/format";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { Text } from "@/src/components/ui/Text";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useProfile, useRecord } from "@/src/hooks/useRecords";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

import { MessageText } from "../MessageText";

const PAGE_SIZE = 3;

type PatternCardProps = { lang: LanguageCode; pattern: PatternCorrections };

export function PatternCard({ lang, pattern }: PatternCardProps): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { user_id, native_lang } = useProfile();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { patternKey, label, corrections } = pattern;
  const trackedPattern = useRecord(
    "grammarPatterns",
    patternKey && deriveGrammarPatternId(user_id, lang, patternKey),
  );

  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="label" color="ink" role="heading">
            {label}
          </Text>
          <Text variant="caption" color="muted">
            {formatCount(corrections.length, "correction")}
          </Text>
        </View>
        {trackedPattern && (
          <Button
            label="Practise"
            aria-label={`Practise ${label}`}
            variant="secondary"
            isCompact
            disabled={!isOnline}
            onPress={() => navigation.navigate("NewExerciseSet", { patternId: trackedPattern.id })}
          />
        )}
      </View>
      {corrections.slice(0, visibleCount).map(({ turn, explanations }) => (
        <Fragment key={turn.id}>
          <Divider />
          <MessageText message={turn} field="correction" />
          {explanations.map((explanation, index) => (
            <Text key={index} variant="caption" color="muted" lang={native_lang}>
              {explanation}
            </Text>
          ))}
        </Fragment>
      ))}
      {visibleCount < corrections.length && (
        <Button
          label="Show more"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
});
