import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Message } from "@/core/records/types";
import { Divider } from "@/src/components/ui/Divider";
import { IconButton } from "@/src/components/ui/IconButton";

import { MessageText } from "../MessageText";
import { Bubble, BubbleActions } from "./Bubble";
import { PlaybackButtons } from "./PlaybackButtons";
import { Translation } from "./Translation";

export function PartnerTurn({ message }: { message: Message }): ReactElement {
  const [isTranslated, setIsTranslated] = useState(false);
  return (
    <Bubble variant="partner" label="Partner" style={styles.turn}>
      <MessageText message={message} field="text" />
      {isTranslated && (
        <>
          <Divider />
          <Translation message={message} />
        </>
      )}
      <BubbleActions>
        <PlaybackButtons text={message.text} />
        <IconButton
          icon="language"
          label="Translate"
          aria-expanded={isTranslated}
          disabled={!message.translation}
          onPress={() => setIsTranslated(!isTranslated)}
        />
      </BubbleActions>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  turn: { marginTop: 12 },
});
