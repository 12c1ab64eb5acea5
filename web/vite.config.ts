import tailwindcss from "@tailwindcss/vite";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

const backend = { target: process.env.BACKEND_URL ?? "http://localhost:4000" };

export default defineConfig({
  base: "/admin/",
  plugins: [react(), tailwindcss()],
  resolve: { tsconfigPaths: true },
  server: { port: 5173, strictPort: true, proxy: { "/admin/api": backend, "/images": backend } },
  worker: { format: "es" },
  build: {
    // Inlined, the font's many small subsets would all load with the style sheet.
    assetsInlineLimit: 0,
    // MapLibre is one large chunk, which only the pages with a map load.
    chunkSizeWarningLimit: 1300,
  },
});
