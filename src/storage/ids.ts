import { getRandomBytes } from "expo-crypto";
import { v4 as uuidV4 } from "uuid";

export function createId(): string {
  // Hermes has no global `crypto`, which `uuid` would otherwise use.
  return uuidV4({ random: getRandomBytes(16) });
}
