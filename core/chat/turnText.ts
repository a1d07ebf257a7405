import { MAX_MESSAGE_CHARACTERS } from "@/core/contracts/tutor";
import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { AppError } from "@/core/errors";
import { countCharacters } from "@/core/text/characters";

export function getTurnLengthError(text: string): string | undefined {
  const isTooLong = countCharacters(text.trim()) > MAX_MESSAGE_CHARACTERS;
  return isTooLong ? getErrorMessage(new AppError("message_too_long")) : undefined;
}

export function isSendableText(text: string): boolean {
  return text.trim() !== "" && getTurnLengthError(text) === undefined;
}
