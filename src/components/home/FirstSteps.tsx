import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LANGUAGES } from "@/core/languages";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import type { IconName } from "@/src/components/ui/Icon";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { Text } from "@/src/components/ui/Text";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useProfile } from "@/src/hooks/useRecords";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

/** Home for an account that has no records yet. */
export function FirstSteps(): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const languageName = LANGUAGES[useProfile().target_lang].name;

  return (
    <>
      <StepCard
        icon="comments"
        title="Have your first chat"
        description={`Say anything in ${languageName}. You get a reply, a correction and a translation.`}
      >
        <Button
          label="New conversation"
          isCompact
          disabled={!isOnline}
          onPress={() => navigation.navigate("NewConversation")}
        />
      </StepCard>
      <StepCard
        icon="book-open"
        title="Bring something to study"
        description="A video link, a PDF or any text."
      >
        <Button
          label="Import"
          variant="secondary"
          isCompact
          disabled={!isOnline}
          onPress={() => navigation.navigate("Import")}
        />
      </StepCard>
      <StepCard
        icon="layer-group"
        title="Grow your words"
        description="Words you save come back just before you would forget them."
      >
        <Button
          label="Review"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate("Review")}
        />
      </StepCard>
    </>
  );
}

type StepCardProps = PropsWithChildren<{ icon: IconName; title: string; description: string }>;

function StepCard({ icon, title, description, children }: StepCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconBadge icon={icon} />
        <View style={styles.texts}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  summary: { flexDirection: "row", gap: 12 },
  texts: { flex: 1 },
});
