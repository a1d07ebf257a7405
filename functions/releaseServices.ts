import { createSmtpMailer } from "./account/smtpMailer";
import { createModelClient } from "./ai/modelClient";
import type { ServerServices } from "./createFunctions";
import { createModelDictionary } from "./dictionary/modelDictionary";
import { createModelExerciseGenerator } from "./exercises/modelExerciseGenerator";
import { createModelTranscriber } from "./tutor/modelTranscriber";
import { createModelTutor } from "./tutor/modelTutor";
import { createPublicVideoSites } from "./video/publicVideoSites";

export function createReleaseServices(): ServerServices {
  const modelClient = createModelClient();
  return {
    mailer: createSmtpMailer(),
    tutor: createModelTutor(modelClient),
    transcriber: createModelTranscriber(),
    dictionary: createModelDictionary(modelClient),
    exerciseGenerator: createModelExerciseGenerator(modelClient),
    videoSites: createPublicVideoSites(),
  };
}
