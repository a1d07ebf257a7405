import type { ReactElement } from "react";
import { Linking } from "react-native";

import { Header } from "@/src/components/ui/Header";
import { Icon } from "@/src/components/ui/Icon";
import { ListRow } from "@/src/components/ui/ListRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";

import licences from "./licences.json";

export function LicencesScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Licences" />
      <ScrollContent>
        <Text color="muted">
          Verbena and its server are built on open-source work. Each row opens a project and its
          licence.
        </Text>
        <SectionTitle>Fonts and icons</SectionTitle>
        <LicenceList entries={licences.assets} />
        <SectionTitle>Libraries</SectionTitle>
        <LicenceList entries={licences.libraries} />
      </ScrollContent>
    </Screen>
  );
}

/** Each entry is a name, an SPDX licence expression and a GitHub repository. */
function LicenceList({ entries }: { entries: string[][] }): ReactElement {
  return (
    <RowGroup>
      {entries.map(([name, licence, repository]) => (
        <ListRow
          key={name}
          role="link"
          title={name}
          subtitle={licence}
          trailing={<Icon name="external-link-alt" size={12} color="muted" />}
          onPress={() => Linking.openURL(`https://github.com/${repository}`)}
        />
      ))}
    </RowGroup>
  );
}
