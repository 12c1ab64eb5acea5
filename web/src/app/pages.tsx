import type { ComponentType } from "react";
import type { RouteObject } from "react-router";
import { paths } from "@/config/paths";
import { SignOutPage } from "@/features/sign-in/components/sign-out-page";

/** A page whose code is fetched when it is first opened. */
export function page(path: string, load: () => Promise<ComponentType>): RouteObject {
  return { path, lazy: { Component: load } };
}

export const pages: RouteObject[] = [{ path: paths.signOut, Component: SignOutPage }];
