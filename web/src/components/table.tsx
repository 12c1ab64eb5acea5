import type { Key, ReactNode } from "react";
import { cn } from "@/lib/cn";

export interface Column<Row> {
  header: string;
  cell: (row: Row) => ReactNode;
  /** For the header and the cells: "text-right" for figures, "max-md:hidden" for what a narrow window can spare. */
  className?: string;
}

interface Props<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  rowKey: (row: Row) => Key;
}

export function Table<Row>({ label, columns, rows, rowKey }: Props<Row>) {
  return (
    <div className="relative overflow-x-auto">
      <table aria-label={label} className="w-full text-left">
        <thead>
          <tr className="border-b-2 border-sunken text-sm whitespace-nowrap text-quiet">
            {columns.map(({ header, className }) => (
              <th key={header} scope="col" className={cn("px-2 py-2 sm:px-3", className)}>
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={rowKey(row)} className="relative border-b border-sunken last:border-0 has-[a:hover]:bg-ground">
              {columns.map(({ header, cell, className }) => (
                <td key={header} className={cn("px-2 py-2.5 sm:px-3", className)}>
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
