import { format } from "date-fns/format";
import type { ReactElement } from "react";

import { countWordsByBox } from "@/core/scheduling/boxStatistics";
import { countDueWordsByDay } from "@/core/scheduling/dueWords";
import { DueWordsCard } from "@/src/components/review/DueWordsCard";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { NavigationRow } from "@/src/components/ui/NavigationRow";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { Petals } from "@/src/components/ui/Petals";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { TabHeader } from "@/src/components/ui/TabHeader";
import { Text } from "@/src/components/ui/Text";
import { useNow } from "@/src/hooks/useNow";
import { useRecords } from "@/src/hooks/useRecords";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

import { BarChart } from "./BarChart";

const FORECAST_DAY_COUNT = 7;

const LINKS = [
  {
    routeName: "NewExerciseSet",
    icon: "puzzle-piece",
    title: "Exercises",
    subtitle: "Made from your words or library",
  },
  {
    routeName: "Grammar",
    icon: "spell-check",
    title: "Grammar",
    subtitle: "The patterns you use, weakest first",
  },
  {
    routeName: "ExerciseHistory",
    icon: "history",
    title: "Past exercises",
    subtitle: "Your scores, and sets to try again",
  },
] as const;

export function PracticeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const words = useRecords("words");
  const now = useNow();

  const boxBars = countWordsByBox(words).map(({ box, count }) => ({
    label: `Box ${box}`,
    wordCount: count,
    icon: <Petals filledCount={box} size={24} />,
  }));
  const dayBars = countDueWordsByDay(words, now, FORECAST_DAY_COUNT).map(
    ({ endOfDay, count }, dayIndex) => ({
      label: dayIndex === 0 ? "Today" : format(endOfDay, "EEE"),
      wordCount: count,
    }),
  );

  return (
    <Screen>
      <TabHeader title="Practice" />
      <ScrollContent>
        <OfflineBanner message="Review and past sets work. New exercises need a connection." />
        <DueWordsCard />
        <RowGroup>
          {LINKS.map(({ routeName, icon, title, subtitle }) => (
            <NavigationRow
              key={routeName}
              title={title}
              subtitle={subtitle}
              leading={<IconBadge icon={icon} />}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </RowGroup>
        <SectionTitle>Words per box</SectionTitle>
        <BarChart bars={boxBars} />
        {words.length === 0 ? (
          <Text color="muted">
            Each word you save starts in box 1, and gains a petal whenever you know it.
          </Text>
        ) : (
          <>
            <SectionTitle>Reviews this coming week</SectionTitle>
            <BarChart bars={dayBars} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
