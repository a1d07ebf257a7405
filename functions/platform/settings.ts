import { AppError } from "@/core/errors";

export function getOptionalSetting(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

/** Call it when the setting is used, so that a missing one fails only the feature that needs it. */
export function getRequiredSetting(name: string): string {
  const value = getOptionalSetting(name);
  if (value === undefined) throw new AppError("setting_missing", { name });
  return value;
}
