import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BOX_COUNT } from "@/core/records/word";
import { Header } from "@/src/components/ui/Header";
import { Petals } from "@/src/components/ui/Petals";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { Text } from "@/src/components/ui/Text";

type AuthStepProps = PropsWithChildren<{ title: string; description: string }>;

/** The layout of every signed-out screen after the first. */
export function AuthStep({ title, description, children }: AuthStepProps): ReactElement {
  return (
    <Screen background="card">
      <Header>
        <View style={styles.mark}>
          <Petals filledCount={BOX_COUNT} size={32} />
        </View>
      </Header>
      <ScrollContent>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text color="muted" style={styles.description}>
          {description}
        </Text>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { marginRight: 12 },
  description: { marginBottom: 8 },
});
