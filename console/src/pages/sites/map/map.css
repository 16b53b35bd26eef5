@reference '../../../styles.css';

.site-map .leaflet-container {
  font: inherit;
  outline-offset: -2px;
}

.site-map .leaflet-container .leaflet-bar {
  @apply overflow-hidden rounded-control border border-border;
}

.site-map .leaflet-container .leaflet-bar a {
  @apply border-border bg-page text-text hover:bg-accent-tint aria-disabled:text-muted;
}

.site-map .leaflet-container .leaflet-control-attribution {
  @apply rounded-tl-badge bg-page text-[10px] text-muted;
}

.site-map .leaflet-container .leaflet-control-attribution a {
  @apply text-muted underline;
}

/* A drop whose tip is on the point. */
.site-pin::before {
  content: '';
  @apply absolute bottom-1.25 -left-3 size-6 -rotate-45 rounded-[50%_50%_50%_0] border-7 border-accent bg-page;
}
