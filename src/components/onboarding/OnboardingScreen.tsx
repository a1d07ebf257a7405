import { getLocales } from "expo-localization";
import { signOut } from "firebase/auth";
import { useState, type ReactElement } from "react";

import type { LanguageCode } from "@/core/languages";
import type { Level } from "@/core/levels";
import { NATIVE_LANGUAGES } from "@/core/nativeLanguages";
import { deriveProfileId } from "@/core/records/ids";
import { LanguageGrid } from "@/src/components/languages/LanguageGrid";
import { LevelList } from "@/src/components/languages/LevelList";
import { NativeLanguageList } from "@/src/components/languages/NativeLanguageList";
import { Button } from "@/src/components/ui/Button";
import { Footer } from "@/src/components/ui/Footer";
import { IconButton } from "@/src/components/ui/IconButton";
import { ProgressHeader } from "@/src/components/ui/ProgressHeader";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useAndroidBack } from "@/src/hooks/useAndroidBack";
import { useServices } from "@/src/hooks/useServices";
import { useWrite } from "@/src/hooks/useWrite";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

function getDeviceLanguage(): string {
  const codes = getLocales().flatMap((locale) => locale.languageCode ?? []);
  return codes.find((code) => code in NATIVE_LANGUAGES) ?? "en";
}

export function OnboardingScreen(): ReactElement {
  const { auth } = useServices();
  const write = useWrite();
  const [stepIndex, setStepIndex] = useState(0);
  const [nativeLang, setNativeLang] = useState(getDeviceLanguage);
  const [targetLang, setTargetLang] = useState<LanguageCode>();
  const [level, setLevel] = useState<Level>("A1");

  useAndroidBack(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  const steps = [
    {
      title: "Which language do you know best?",
      description: "Translations and explanations will be in this language.",
      isComplete: true,
      content: <NativeLanguageList selectedCode={nativeLang} onSelect={setNativeLang} />,
    },
    {
      title: "What do you want to learn?",
      description: "You can practise the others at any time, too.",
      isComplete: targetLang !== undefined,
      content: <LanguageGrid selectedLang={targetLang} onSelect={setTargetLang} />,
    },
    {
      title: "How far along are you?",
      description: "Your partner and your exercises will match this level.",
      isComplete: true,
      content: <LevelList selectedLevel={level} onSelect={setLevel} />,
    },
  ];
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  useAnnouncement(step.title);

  const createProfile = (target_lang: LanguageCode): Promise<boolean> =>
    write((transaction) =>
      transaction.create("profiles", deriveProfileId(transaction.userId), {
        native_lang: nativeLang,
        target_lang,
        level,
      }),
    );

  return (
    <ThemeProvider lang={isLastStep ? targetLang : undefined}>
      {/* The key starts each step at the top, with the keyboard focus on its heading. */}
      <Screen key={stepIndex} background="card">
        <ProgressHeader stepNumber={stepIndex + 1} stepCount={steps.length}>
          {stepIndex === 0 ? (
            <IconButton
              icon="sign-out-alt"
              label="Sign out"
              color="text"
              onPress={() => signOut(auth)}
            />
          ) : (
            <IconButton
              icon="arrow-left"
              label="Back"
              color="text"
              onPress={() => setStepIndex(stepIndex - 1)}
            />
          )}
        </ProgressHeader>
        <ScrollContent>
          <Text variant="display" role="heading">
            {step.title}
          </Text>
          <Text color="muted">{step.description}</Text>
          {step.content}
        </ScrollContent>
        <Footer>
          {isLastStep && targetLang ? (
            <Button label="Start learning" onPress={() => createProfile(targetLang)} />
          ) : (
            <Button
              label="Continue"
              disabled={!step.isComplete}
              onPress={() => setStepIndex(stepIndex + 1)}
            />
          )}
        </Footer>
      </Screen>
    </ThemeProvider>
  );
}
