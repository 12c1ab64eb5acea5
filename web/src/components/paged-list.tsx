import type { Paged } from "@machiayumi/contract/admin/paging";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useListParams } from "@/hooks/use-list-params";
import { Paging } from "./paging";
import { Loaded, NothingFound } from "./states";

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** Stands in for a list with no rows. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The page of a list that the address names, with its states and the way to its other pages. */
export function PagedList<Data extends Paged<unknown>>({ query, empty = <NothingFound />, children }: Props<Data>) {
  const { page, setPage } = useListParams();
  return (
    <Loaded query={query}>
      {(data) =>
        data.total === 0 ? (
          empty
        ) : (
          <>
            {children(data)}
            <Paging page={page} total={data.total} onChange={setPage} />
          </>
        )
      }
    </Loaded>
  );
}
