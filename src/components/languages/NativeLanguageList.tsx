import { useState, type ReactElement } from "react";

import { NATIVE_LANGUAGES } from "@/core/nativeLanguages";
import { toSearchKey } from "@/core/text/searchKey";
import { RadioRow } from "@/src/components/ui/RadioRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Text } from "@/src/components/ui/Text";
import { TextField } from "@/src/components/ui/TextField";

const CODES_BY_NAME = Object.keys(NATIVE_LANGUAGES).sort((a, b) =>
  NATIVE_LANGUAGES[a].name.localeCompare(NATIVE_LANGUAGES[b].name),
);

function matchesQuery(code: string, query: string): boolean {
  const { name, ownName } = NATIVE_LANGUAGES[code];
  return toSearchKey(`${name} ${ownName}`).includes(toSearchKey(query.trim()));
}

type NativeLanguageListProps = { selectedCode: string; onSelect: (code: string) => void };

export function NativeLanguageList({
  selectedCode,
  onSelect,
}: NativeLanguageListProps): ReactElement {
  const [query, setQuery] = useState("");
  // Only the initial selection leads the list, so that rows do not move under the finger.
  const [leadingCode] = useState(selectedCode);
  const codes = [...new Set([leadingCode, ...CODES_BY_NAME])].filter((code) =>
    matchesQuery(code, query),
  );

  return (
    <>
      <TextField
        label="Search languages"
        isLabelHidden
        icon="search"
        placeholder="Search languages"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {codes.length === 0 ? (
        <Text color="muted">
          No language matches. Try its English name, or pick one you read well.
        </Text>
      ) : (
        <RowGroup role="radiogroup" aria-label="Native language">
          {codes.map((code) => (
            <RadioRow
              key={code}
              title={NATIVE_LANGUAGES[code].name}
              subtitle={NATIVE_LANGUAGES[code].ownName}
              subtitleLang={code}
              isSelected={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
