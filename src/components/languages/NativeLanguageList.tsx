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
  // Only the initial selection is listed first, so that selecting a row does not reorder the list.
  const [initialCode] = useState(selectedCode);
  const codes = [...new Set([initialCode, ...CODES_BY_NAME])].filter((code) =>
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
        <RowGroup role="radiogroup" aria-label="Native language" isOutlined>
          {codes.map((code) => {
            const { name, ownName } = NATIVE_LANGUAGES[code];
            return (
              <RadioRow
                key={code}
                title={name}
                subtitle={ownName === name ? undefined : ownName}
                subtitleLang={code}
                isSelected={code === selectedCode}
                onPress={() => onSelect(code)}
              />
            );
          })}
        </RowGroup>
      )}
    </>
  );
}
