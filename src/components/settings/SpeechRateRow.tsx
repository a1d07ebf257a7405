import type { ReactElement } from "react";

import type { LanguageCode } from "@/core/languages";
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from "@/core/records/profile";
import { ListRow } from "@/src/components/ui/ListRow";
import { Stepper } from "@/src/components/ui/Stepper";
import { useProfile } from "@/src/hooks/useRecords";

import { useProfileUpdate } from "./useProfileUpdate";
import { useVoicePreview } from "./useVoicePreview";

export function SpeechRateRow({ previewLang }: { previewLang: LanguageCode }): ReactElement {
  const { tts_rate } = useProfile();
  const updateProfile = useProfileUpdate();
  const { playPreview } = useVoicePreview(previewLang);

  const changeRate = async (rate: number): Promise<void> => {
    // Rounded, because steps of 0.1 accumulate floating-point error.
    if (await updateProfile({ tts_rate: Number(rate.toFixed(1)) })) playPreview();
  };

  return (
    <ListRow
      title="Speed"
      trailing={
        <Stepper
          name="speed"
          value={tts_rate}
          valueLabel={`${tts_rate.toFixed(1)}×`}
          min={MIN_SPEECH_RATE}
          max={MAX_SPEECH_RATE}
          step={0.1}
          onValueChange={changeRate}
        />
      }
    />
  );
}
