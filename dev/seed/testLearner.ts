import { formatISO } from "date-fns/formatISO";
import { subDays } from "date-fns/subDays";

import { deriveProfileId } from "@/core/records/ids";
import { getAdminAuth } from "@/functions/platform/firebase";
import { runRecordTransaction } from "@/functions/sync/recordTransaction";

import { seedConversations } from "./conversations";
import { seedExercises } from "./exercises";
import { seedLesson } from "./lesson";
import { seedLibrary } from "./library";
import { seedWords } from "./words";

export const TEST_LEARNER = { email: "learner@example.com", password: "verbena-dev" };

/** Creates the test learner with a few weeks of study, unless the saved data already has them. */
export async function seedTestLearner(): Promise<void> {
  const { users } = await getAdminAuth().getUsers([{ email: TEST_LEARNER.email }]);
  if (users.length > 0) return;

  const { uid: userId } = await getAdminAuth().createUser({ ...TEST_LEARNER, emailVerified: true });
  await runRecordTransaction(userId, (transaction) =>
    transaction.create("profiles", deriveProfileId(userId), {
      native_lang: "en",
      target_lang: "es",
      level: "B1",
      default_formality: "casual",
      streak: 12,
      last_active: formatISO(subDays(transaction.now, 1), { representation: "date" }),
    }),
  );
  await seedLibrary(userId);
  const lessonId = await seedLesson(userId);
  await seedConversations(userId);
  await seedWords(userId, lessonId);
  await seedExercises(userId);
}
