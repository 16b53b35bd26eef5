@import 'tailwindcss';
@config '../tailwind.config.ts';

@theme {
  /* Space grows with the text, unless the window is too narrow to spare it. */
  --spacing: min(0.25rem, max(4px, 1vw));
  /* Only a phone with large text is narrower than this. */
  --breakpoint-xs: 19rem;
}

/* There is height to spare for a bar that stays in view. */
@custom-variant tall (@media (height >= 30rem));

/* A table has no room for its columns, so each row is a block. */
@custom-variant stacked {
  @container many-columns (width < 65rem) {
    @slot;
  }
  @container few-columns (width < 44rem) {
    @slot;
  }
}

@layer base {
  html {
    color-scheme: light dark;
    @apply bg-page tall:scroll-py-28;
  }

  body {
    line-break: strict;
    @apply text-body wrap-break-word text-text antialiased xs:[word-break:auto-phrase];
  }

  p {
    text-wrap-style: pretty;
  }

  * {
    @apply min-w-0 border-border accent-accent outline-accent;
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

  /* A person's own words. */
  .quote {
    @apply mt-1 border-l-2 border-accent pl-2 whitespace-pre-line;
  }

  /* The box of an input, select or textarea. An iPhone zooms in on one whose text is under 16px. */
  .control {
    @apply min-h-9.5 rounded-control border bg-page px-3 py-1.5 -outline-offset-1 disabled:bg-surface disabled:text-muted aria-invalid:border-danger aria-invalid:outline-danger pointer-coarse:min-h-11 pointer-coarse:text-[1rem];

    /* Its text can neither wrap nor scroll. */
    &[type='datetime-local'] {
      @apply max-xs:text-[5.5vw];
    }
  }
}
