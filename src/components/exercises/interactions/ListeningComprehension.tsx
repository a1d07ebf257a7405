import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { Text } from "@/src/components/ui/Text";
import { useSpeech } from "@/src/hooks/useSpeech";

import { InteractionLayout, type InteractionProps } from "./InteractionLayout";
import { OptionList } from "./OptionList";
import { Question } from "./Question";

export function ListeningComprehension(props: InteractionProps<"listening_comp">): ReactElement {
  const { content, lang, result, onSubmit } = props;
  const { isSpeaking, speak, stop } = useSpeech(lang);
  const [isPassageRevealed, setIsPassageRevealed] = useState(false);

  const playPassage = async (isSlow: boolean): Promise<void> => {
    const outcome = await speak(content.passage, { isSlow });
    if (outcome === "no_voice") setIsPassageRevealed(true);
  };

  const isPassageVisible = isPassageRevealed || result !== undefined;
  return (
    <InteractionLayout result={result} onSubmit={onSubmit}>
      <Card style={styles.card}>
        {isPassageVisible ? (
          <Text variant="reading" lang={lang}>
            {content.passage}
          </Text>
        ) : (
          <View style={styles.placeholder}>
            <IconBadge icon={isSpeaking ? "volume-up" : "headphones"} size={72} />
          </View>
        )}
        <View style={styles.controls}>
          {isSpeaking ? (
            <Button label="Stop" icon="stop" onPress={stop} style={styles.control} />
          ) : (
            <Button
              label="Play"
              icon="play"
              onPress={() => playPassage(false)}
              style={styles.control}
            />
          )}
          <Button
            label="Slowly"
            aria-label="Play slowly"
            icon="walking"
            variant="secondary"
            onPress={() => playPassage(true)}
            style={styles.control}
          />
        </View>
        {!isPassageVisible && (
          <Button
            label="Read it instead"
            variant="text"
            onPress={() => setIsPassageRevealed(true)}
            style={styles.reveal}
          />
        )}
      </Card>
      <Question text={content.question} />
      <OptionList {...props} />
    </InteractionLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  placeholder: { alignItems: "center" },
  controls: { flexDirection: "row", gap: 12 },
  control: { flex: 1 },
  reveal: { marginVertical: -10 },
});
