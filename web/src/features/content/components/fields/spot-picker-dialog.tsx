import { useQuery } from "@tanstack/react-query";
import { Circle, CircleCheck } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { contentListQuery } from "@/api/content";
import { Button } from "@/components/button";
import { Dialog, DialogActions } from "@/components/dialog";
import { Paging } from "@/components/paging";
import { SearchBox } from "@/components/search-box";
import { Loaded, NothingFound } from "@/components/states";
import { ItemHeading } from "../item-heading";
import { StatusBadge } from "../status-badge";

interface Props {
  chosen: string[];
  onToggle: (spotId: string) => void;
  onClose: () => void;
}

export function SpotPickerDialog({ chosen, onToggle, onClose }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState({ search: "", page: 1 });
  const spots = useQuery(contentListQuery("spots", query));

  return (
    <Dialog
      wide
      title={t("content.spotPicker.title")}
      description={t("content.spotPicker.description")}
      onClose={onClose}
    >
      <SearchBox
        label={t("content.list.search")}
        value={query.search}
        onSearch={(search) => setQuery({ search, page: 1 })}
      />
      <div key={query.page} className="h-[45dvh] overflow-y-auto">
        <Loaded query={spots}>
          {({ rows }) =>
            rows.length === 0 ? (
              <NothingFound />
            ) : (
              rows.map((spot) => (
                <button
                  key={spot.item.id}
                  type="button"
                  aria-pressed={chosen.includes(spot.item.id)}
                  className="flex min-h-control w-full items-center gap-3 rounded-lg p-2 -outline-offset-2 hover:bg-ground"
                  onClick={() => onToggle(spot.item.id)}
                >
                  {chosen.includes(spot.item.id) ? (
                    <CircleCheck className="size-7 fill-primary text-panel" />
                  ) : (
                    <Circle className="m-0.5 size-6 text-outline" />
                  )}
                  <ItemHeading kind="spots" record={spot} />
                  <span className="text-sm text-quiet max-md:hidden">{t(`categories.${spot.item.category}`)}</span>
                  {spot.status !== "published" && <StatusBadge status={spot.status} />}
                </button>
              ))
            )
          }
        </Loaded>
      </div>
      <Paging page={query.page} total={spots.data?.total ?? 0} onChange={(page) => setQuery({ ...query, page })} />
      <DialogActions>
        <Button variant="primary" onClick={onClose}>
          {t("content.spotPicker.done")}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
