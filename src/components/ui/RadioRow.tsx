import type { ReactElement } from "react";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";

type RadioRowProps = Omit<ListRowProps, "trailing"> & { isSelected: boolean };

export function RadioRow({ isSelected, ...props }: RadioRowProps): ReactElement {
  const indicator = isSelected ? (
    <Icon name="check-circle" size={22} color="graphic" />
  ) : (
    <Icon name="circle" size={22} color="muted" isOutlined />
  );
  return <ListRow {...props} role="radio" aria-checked={isSelected} trailing={indicator} />;
}
