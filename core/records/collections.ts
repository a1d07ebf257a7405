import { z } from "zod";

import {
  conversationFieldsSchema,
  grammarPatternFieldsSchema,
  messageFieldsSchema,
} from "./conversation";
import { exerciseAttemptFieldsSchema, exerciseSetFieldsSchema } from "./exercise";
import {
  bookmarkFieldsSchema,
  libraryItemFieldsSchema,
  textPageFieldsSchema,
  transcriptCueFieldsSchema,
} from "./library";
import { profileFieldsSchema } from "./profile";
import { wordFieldsSchema } from "./word";

/** Listed in download order: a new device first gets what Home shows. */
export const FIELD_SCHEMAS = {
  profiles: profileFieldsSchema,
  conversations: conversationFieldsSchema,
  libraryItems: libraryItemFieldsSchema,
  words: wordFieldsSchema,
  grammarPatterns: grammarPatternFieldsSchema,
  bookmarks: bookmarkFieldsSchema,
  exerciseSets: exerciseSetFieldsSchema,
  exerciseAttempts: exerciseAttemptFieldsSchema,
  messages: messageFieldsSchema,
  textPages: textPageFieldsSchema,
  transcriptCues: transcriptCueFieldsSchema,
};

export type CollectionName = keyof typeof FIELD_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(FIELD_SCHEMAS) as CollectionName[];
export const collectionNameSchema = z.enum(COLLECTION_NAMES);

type ParentLink = { child: CollectionName; parent: CollectionName; foreignKey: string };

/** Deleting a parent record deletes its children, on the server and on every device. */
const PARENT_LINKS: ParentLink[] = [
  { child: "messages", parent: "conversations", foreignKey: "conversation_id" },
  { child: "textPages", parent: "libraryItems", foreignKey: "item_id" },
  { child: "transcriptCues", parent: "libraryItems", foreignKey: "item_id" },
  { child: "bookmarks", parent: "libraryItems", foreignKey: "item_id" },
  { child: "exerciseAttempts", parent: "exerciseSets", foreignKey: "set_id" },
];

export type RecordKey = { collection: CollectionName; id: string };

export function formatRecordKey({ collection, id }: RecordKey): string {
  return `${collection}/${id}`;
}

export function getChildLinks(parent: CollectionName): ParentLink[] {
  return PARENT_LINKS.filter((link) => link.parent === parent);
}

export function getParentLink(child: CollectionName): ParentLink | undefined {
  return PARENT_LINKS.find((link) => link.child === child);
}

export function getParentKey(
  collection: CollectionName,
  fields: Record<string, unknown>,
): RecordKey | undefined {
  const link = getParentLink(collection);
  const parentId = link && fields[link.foreignKey];
  return link && typeof parentId === "string"
    ? { collection: link.parent, id: parentId }
    : undefined;
}

export function getForeignKeyFields(
  collection: CollectionName,
  fields: Record<string, unknown>,
): Record<string, unknown> {
  const link = getParentLink(collection);
  return link ? { [link.foreignKey]: fields[link.foreignKey] } : {};
}
