import { createBrowserRouter } from "react-router";
import { LoadingState } from "@/components/states";
import { SessionGate } from "@/features/sign-in/components/session-gate";
import { CrashedPage, NotFoundPage } from "./layout/fallback-pages";
import { Shell } from "./layout/shell";
import { pages } from "./pages";

export const router = createBrowserRouter(
  [
    {
      element: (
        <SessionGate>
          <Shell />
        </SessionGate>
      ),
      HydrateFallback: LoadingState,
      ErrorBoundary: CrashedPage,
      children: [...pages, { path: "*", Component: NotFoundPage }],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
