@import "tailwindcss";

@theme {
  --font-sans: "BIZ UDPGothic", sans-serif;
  --font-figure: "Inter", "BIZ UDPGothic", sans-serif;

  --color-*: initial;
  --color-white: #ffffff;
  --color-black: #000000;
  --color-brand: light-dark(#23406e, #18263f);
  --color-on-brand-quiet: #c9d7f0;
  --color-primary: light-dark(#23406e, #a9c3f5);
  --color-primary-soft: light-dark(#e1e9f7, #263a5e);
  --color-accent: light-dark(#b8401f, #ff9e7d);
  --color-ground: light-dark(#f4f2ed, #10141c);
  --color-panel: light-dark(#ffffff, #1b212d);
  --color-sunken: light-dark(#e8e5dd, #283040);
  --color-outline: light-dark(#8a8f9a, #717b90);
  --color-ink: light-dark(#1c2230, #eef0f5);
  --color-quiet: light-dark(#565c69, #aeb5c4);
  --color-good: light-dark(#1f6139, #93dcae);
  --color-good-soft: light-dark(#dff1e5, #1b3a2a);
  --color-caution: light-dark(#6b4a00, #f3d27a);
  --color-caution-soft: light-dark(#fdf0cf, #3d3214);
  --color-danger: light-dark(#a8231b, #ffb4ab);
  --color-danger-soft: light-dark(#fbe6e3, #48211f);

  /* The height of a button or a field. */
  --spacing-control: 2.75rem;
}

@layer base {
  :root {
    color-scheme: light dark;
    accent-color: var(--color-primary);

    @media (pointer: coarse) {
      --spacing-control: 3rem;
    }
  }

  :root[data-theme="light"] {
    color-scheme: light;
  }

  :root[data-theme="dark"] {
    color-scheme: dark;
  }

  body {
    @apply bg-ground text-ink leading-relaxed antialiased;
    line-break: strict;
  }

  :focus-visible {
    @apply outline-primary outline-2 outline-offset-2;
  }

  button:enabled {
    @apply cursor-pointer;
  }

  .lucide {
    @apply size-5 shrink-0;
  }
}
