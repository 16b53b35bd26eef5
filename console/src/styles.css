@import 'tailwindcss';
@config '../tailwind.config.ts';

@layer base {
  html {
    color-scheme: light dark;
    @apply scroll-py-28 bg-page;
  }

  body {
    line-break: strict;
    word-break: auto-phrase;
    @apply text-body wrap-break-word text-text antialiased;
  }

  p {
    text-wrap-style: pretty;
  }

  * {
    @apply border-border accent-accent outline-accent;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2;
  }

  summary {
    @apply w-fit rounded-badge py-0.5 text-caption text-muted hover:text-text pointer-coarse:py-3;
  }

  ::placeholder {
    @apply text-muted;
  }

  button:enabled,
  select:enabled,
  summary,
  [type='checkbox']:enabled {
    cursor: pointer;
  }
}

@layer components {
  .link {
    @apply rounded-badge text-accent hover:underline;
  }

  /* The box of an input, select or textarea. */
  .control {
    @apply min-h-9.5 min-w-0 rounded-control border bg-page px-3 py-1.5 -outline-offset-1 disabled:bg-surface disabled:text-muted aria-invalid:border-danger aria-invalid:outline-danger pointer-coarse:min-h-11;
  }
}
