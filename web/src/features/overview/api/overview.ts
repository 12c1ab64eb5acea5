import type { DateRange } from "@machiayumi/contract";
import type { DayTotal, Headlines } from "@machiayumi/contract/admin/overview";
import { keepPreviousData, queryOptions } from "@tanstack/react-query";
import { getJson } from "@/api/client";

export const headlinesQuery = queryOptions({ queryKey: ["overview"], queryFn: () => getJson<Headlines>("/overview") });

export function dayTotalsQuery(range: DateRange) {
  return queryOptions({
    queryKey: ["overview", "days", range],
    queryFn: () => getJson<DayTotal[]>("/overview/days", range),
    placeholderData: keepPreviousData,
  });
}
