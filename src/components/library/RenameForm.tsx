import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { titleSchema } from "@/core/library/items";
import type { LibraryItem } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { FormTextField } from "@/src/components/ui/FormTextField";
import { useWrite } from "@/src/hooks/useWrite";

const renameSchema = z.object({ title: titleSchema });

type RenameFormProps = { item: LibraryItem; onSaved: () => void };

export function RenameForm({ item, onSaved }: RenameFormProps): ReactElement {
  const write = useWrite();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { title: item.title },
  });

  const saveTitle = handleSubmit(async ({ title }) => {
    if (await write((transaction) => transaction.update("libraryItems", item.id, { title })))
      onSaved();
  });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        lang={item.lang}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => saveTitle()}
      />
      <Button label="Save" onPress={() => saveTitle()} />
    </>
  );
}
