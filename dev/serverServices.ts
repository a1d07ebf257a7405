import type { ServerServices } from "@/functions/createFunctions";
import { getOptionalSetting } from "@/functions/platform/settings";
import { createReleaseServices } from "@/functions/releaseServices";

import { createStandInDictionary } from "./dictionary/standInDictionary";
import { createStandInExerciseGenerator } from "./exercises/standInExerciseGenerator";
import { createConsoleMailer } from "./mail/consoleMailer";
import { createStandInTranscriber } from "./tutor/standInTranscriber";
import { createStandInTutor } from "./tutor/standInTutor";
import { createSampleVideoSite } from "./video/sampleVideoSite";

/** Services that need nothing beyond this machine. */
export function createStandInServices(): ServerServices {
  return {
    mailer: createConsoleMailer(),
    tutor: createStandInTutor(),
    transcriber: createStandInTranscriber(),
    dictionary: createStandInDictionary(),
    exerciseGenerator: createStandInExerciseGenerator(),
    videoSites: [createSampleVideoSite()],
  };
}

/** The stand-ins, plus the public video sites and any model server that `.env` names. */
export function createDevServices(): ServerServices {
  const standIns = createStandInServices();
  const release = createReleaseServices();
  const { tutor, dictionary, exerciseGenerator } = getOptionalSetting("AI_BASE_URL")
    ? release
    : standIns;
  const { transcriber } = getOptionalSetting("SPEECH_BASE_URL") ? release : standIns;
  return {
    mailer: standIns.mailer,
    tutor,
    transcriber,
    dictionary,
    exerciseGenerator,
    videoSites: [...standIns.videoSites, ...release.videoSites],
  };
}
