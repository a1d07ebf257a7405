import { deriveProfileId } from "@/core/records/ids";
import type { Fields } from "@/core/records/types";
import { useWrite } from "@/src/hooks/useWrite";

export type ProfileFields = Partial<Fields<"profiles">>;

/** Returns a function that saves `fields`, and resolves to false after reporting a failure. */
export function useProfileUpdate(): (fields: ProfileFields) => Promise<boolean> {
  const write = useWrite();
  return (fields) =>
    write((transaction) =>
      transaction.update("profiles", deriveProfileId(transaction.userId), fields),
    );
}
