import { pageQuerySchema } from "@machiayumi/contract/admin/paging";
import { useSearchParams } from "react-router";

/** A list's page and filters live in the address, so Back and a bookmark return to the same rows. */
export function useListParams() {
  const [params, setParams] = useSearchParams();

  function change(changes: Record<string, string>) {
    const entries = Object.entries({ ...Object.fromEntries(params), ...changes });
    return entries.filter(([, value]) => value !== "");
  }

  return {
    page: pageQuerySchema.safeParse(Object.fromEntries(params)).data?.page ?? 1,
    filter: (name: string) => params.get(name) ?? "",
    /** A filter's value, if it is one of `values`. */
    choice: <Value extends string>(name: string, values: readonly Value[]) =>
      values.find((value) => value === params.get(name)),
    setPage: (page: number) => setParams(change({ page: String(page) })),
    setFilter: (name: string, value: string) => setParams(change({ [name]: value, page: "" }), { replace: true }),
  };
}
