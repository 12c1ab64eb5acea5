import { QueryClientProvider } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { RouterProvider } from "react-router/dom";
import { Toaster } from "sonner";
import { logoUrl } from "@/config/logo";
import { useColorScheme } from "@/lib/theme";
import { queryClient } from "./query-client";
import { router } from "./router";

export function App() {
  const { t } = useTranslation();

  return (
    <QueryClientProvider client={queryClient}>
      <link rel="icon" href={logoUrl} />
      <RouterProvider router={router} />
      <Toaster
        invert
        theme={useColorScheme()}
        position="top-center"
        duration={6000}
        containerAriaLabel={t("common.notifications")}
        toastOptions={{ className: "font-sans text-base! print:hidden!" }}
      />
    </QueryClientProvider>
  );
}
