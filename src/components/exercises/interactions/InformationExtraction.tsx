import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { useTheme } from "@/src/theme/ThemeProvider";

import { InteractionLayout, type InteractionProps } from "./InteractionLayout";
import { OptionList } from "./OptionList";
import { Question } from "./Question";

export function InformationExtraction(props: InteractionProps<"info_extract">): ReactElement {
  const { content, lang, result, onSubmit } = props;
  const { colors } = useTheme();
  return (
    <InteractionLayout result={result} onSubmit={onSubmit}>
      <View>
        <Question text={content.question} />
        <Text variant="caption" color="muted">
          Tap the line that has the answer.
        </Text>
      </View>
      <Card style={styles.notice}>
        <View style={[styles.heading, { backgroundColor: colors.tint }]}>
          <Icon name="thumbtack" size={14} />
          {content.title ? (
            <Text variant="heading" color="ink" lang={lang} isCentered>
              {content.title}
            </Text>
          ) : null}
        </View>
        <OptionList {...props} isDocument />
      </Card>
    </InteractionLayout>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 4, padding: 6 },
  heading: { alignItems: "center", gap: 4, padding: 12, borderRadius: 10 },
});
