import { createAccountFunctions } from "./account/accountFunctions";
import type { Mailer } from "./account/Mailer";
import type { Dictionary } from "./dictionary/Dictionary";
import { createDictionaryFunctions } from "./dictionary/dictionaryFunctions";
import { createExerciseFunctions } from "./exercises/exerciseFunctions";
import type { ExerciseGenerator } from "./exercises/ExerciseGenerator";
import { createPdfFunctions } from "./pdf/pdfFunctions";
import type { Callable } from "./platform/callable";
import { createSyncFunctions } from "./sync/syncFunctions";
import { createTextFunctions } from "./text/textFunctions";
import type { Transcriber } from "./tutor/Transcriber";
import type { Tutor } from "./tutor/Tutor";
import { createTutorFunctions } from "./tutor/tutorFunctions";
import { createVideoFunctions } from "./video/videoFunctions";
import type { VideoSite } from "./video/VideoSite";

/** Everything outside Firebase that the functions depend on. An entry point hands these in. */
export type ServerServices = {
  mailer: Mailer;
  tutor: Tutor;
  transcriber: Transcriber;
  dictionary: Dictionary;
  exerciseGenerator: ExerciseGenerator;
  videoSites: VideoSite[];
};

export function createFunctions(services: ServerServices): Record<string, Callable> {
  return {
    ...createAccountFunctions(services.mailer),
    ...createSyncFunctions(),
    ...createTutorFunctions(services.tutor, services.transcriber),
    ...createDictionaryFunctions(services.dictionary),
    ...createTextFunctions(),
    ...createPdfFunctions(),
    ...createVideoFunctions(services.videoSites),
    ...createExerciseFunctions(services.exerciseGenerator),
  };
}
