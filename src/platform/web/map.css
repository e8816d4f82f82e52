.maplibregl-map .maplibregl-canvas:focus-visible {
  outline: 3px solid var(--map-accent);
  outline-offset: -3px;
}

.map-overlay {
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

/* The gap between a card and its pin still belongs to the map. */
.maplibregl-map .maplibregl-marker {
  pointer-events: none;
}

/* The right-hand corner is left to the screen's own buttons. */
.maplibregl-map .maplibregl-ctrl-bottom-left {
  right: 72px;
  bottom: var(--map-inset-bottom);
  left: var(--map-inset-left);
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  margin: 0 0 4px 8px;
  padding: 0 4px;
  border-radius: 4px;
  background: color-mix(in srgb, var(--map-land) 75%, transparent);
  color: var(--map-ink);
  font:
    10px/16px system-ui,
    sans-serif;
}

.maplibregl-map .maplibregl-ctrl-attrib a {
  color: inherit;
  text-decoration: underline;
}
