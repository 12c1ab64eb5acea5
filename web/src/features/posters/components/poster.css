/* Every length in a poster is a share of the sheet's width, so the preview and the print are the same drawing. */
.poster {
  container-type: inline-size;
  aspect-ratio: 210 / 297;
  print-color-adjust: exact;

  /* Paper has no dark theme. */
  --color-brand: #23406e;
  --color-accent: #b8401f;
  --color-ink: #1c2230;
  --color-quiet: #565c69;
  --color-caution: #6b4a00;
  --color-caution-soft: #fdf0cf;

  > * {
    --spacing: 0.5cqw;
    --radius-lg: 1.6cqw;
    --text-xs: 1.7cqw;
    --text-sm: 2cqw;
    --text-base: 2.4cqw;
    --text-lg: 2.9cqw;
    --text-xl: 3.8cqw;
    --text-2xl: 5.2cqw;
    --text-3xl: 7.4cqw;
  }
}

@page poster {
  size: A4;
  margin: 0;
}

@media print {
  :root:has(.poster) {
    page: poster;
  }

  .poster {
    width: 210mm;
    height: 297mm;
    break-inside: avoid;
  }
}
