.map {
  position: absolute;
  inset: 0;
  /* Leaflet's panes have high z-indexes, which must not rise over the app's sheet. */
  isolation: isolate;
}

.map > div {
  height: 100%;
}

.map[data-interactive='false'],
.map[data-interactive='false'] * {
  pointer-events: none;
}

.map .leaflet-bottom {
  bottom: var(--inset);
}

.map .leaflet-container .leaflet-control-attribution {
  margin: 3px;
  border-radius: 6px;
  background: var(--page);
  color: var(--muted);
  font-size: 9px;
}

.map .leaflet-container .leaflet-control-attribution a {
  color: inherit;
  text-decoration: underline;
}

.map-pin {
  display: block;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

button.map-pin:active {
  opacity: 0.7;
}
