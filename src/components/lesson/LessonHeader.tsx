import type { ReactElement } from "react";

import { LANGUAGES, type LanguageCode } from "@/core/languages";
import { formatPercent } from "@/core/text/format";
import { Header } from "@/src/components/ui/Header";

import type { PlaybackController } from "./PlaybackController";
import { usePlaybackState } from "./usePlaybackState";

type LessonHeaderProps = { title: string; lang: LanguageCode; controller: PlaybackController };

export function LessonHeader({ title, lang, controller }: LessonHeaderProps): ReactElement {
  const percent = usePlaybackState(controller, (state) => formatPercent(state.progress));
  return (
    <Header title={title} titleLang={lang} subtitle={`${LANGUAGES[lang].name} · ${percent}`} />
  );
}
