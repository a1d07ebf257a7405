import type { FunctionComponent } from "react";

type CellProps = { index: number };

/** Phones keep each list's default cell: see `listCells.web.tsx`. */
export const RecycledCell: FunctionComponent<CellProps> | undefined = undefined;
export const InvertedCell: FunctionComponent<CellProps> | undefined = undefined;
