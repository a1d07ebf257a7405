import { VoiceQuality, type Voice } from "expo-speech";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { LANGUAGES, type LanguageCode } from "@/core/languages";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { RadioRow } from "@/src/components/ui/RadioRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";
import { useLocalValue } from "@/src/hooks/useRecords";
import { useWrite } from "@/src/hooks/useWrite";
import { PREFERRED_VOICES } from "@/src/services/speech";

import { useVoicePreview } from "./useVoicePreview";

/** Android's voice names are identifiers, such as `es-es-x-eea-local`. */
function getVoiceTitle(voice: Voice, index: number): string {
  return Platform.OS === "android" ? `Voice ${index + 1}` : voice.name;
}

function describeVoice({ language, quality, identifier }: Voice): string {
  const region = language.split(/[-_]/).at(1);
  const details = [
    region && `Region: ${region}`,
    quality === VoiceQuality.Enhanced && "Enhanced",
    identifier.endsWith("-network") && "Needs a connection",
  ];
  return details.filter(Boolean).join(" · ");
}

export function VoiceList({ lang }: { lang: LanguageCode }): ReactElement {
  const write = useWrite();
  const preferredVoices = useLocalValue(PREFERRED_VOICES);
  const { voices, playPreview } = useVoicePreview(lang);

  if (!voices) return <LoadingState />;
  if (voices.length === 0) {
    return (
      <EmptyState
        icon="volume-mute"
        title={`No ${LANGUAGES[lang].name} voice on this device`}
        message="Add one in your device's speech settings, then come back here."
      />
    );
  }

  const selectedVoice =
    voices.find(({ identifier }) => identifier === preferredVoices[lang]) ?? voices[0];

  const selectVoice = async ({ identifier }: Voice): Promise<void> => {
    const isSaved = await write((transaction) =>
      transaction.setLocalValue(PREFERRED_VOICES, { ...preferredVoices, [lang]: identifier }),
    );
    if (isSaved) playPreview();
  };

  return (
    <>
      <Button label="Play a sample" variant="secondary" icon="volume-up" onPress={playPreview} />
      {Platform.OS === "ios" && (
        <Text variant="caption" color="muted" isCentered>
          No sound? Turn silent mode off.
        </Text>
      )}
      <SectionTitle>On this device</SectionTitle>
      <RowGroup role="radiogroup" aria-label="Voice">
        {voices.map((voice, index) => (
          <RadioRow
            key={voice.identifier}
            title={getVoiceTitle(voice, index)}
            subtitle={describeVoice(voice)}
            isSelected={voice === selectedVoice}
            onPress={() => selectVoice(voice)}
          />
        ))}
      </RowGroup>
    </>
  );
}
