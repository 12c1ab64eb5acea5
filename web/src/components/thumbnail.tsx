import type { ReactNode } from "react";
import { api } from "@/api/client";

/** A small copy of a stored picture, or `children` where there is no picture. */
export function Thumbnail({ image, children }: { image: string | undefined; children?: ReactNode }) {
  return (
    <span className="flex h-12 w-16 shrink-0 items-center justify-center overflow-hidden rounded-lg bg-primary-soft text-primary">
      {image ? (
        <img src={api.getUri({ url: `${image}/thumbnail` })} alt="" loading="lazy" className="size-full object-cover" />
      ) : (
        children
      )}
    </span>
  );
}
