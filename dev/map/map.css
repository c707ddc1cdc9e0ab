.map,
.map > .map-container {
  position: absolute;
  inset: 0;
  /* Keeps the markers' z-index below the app's own controls. */
  isolation: isolate;
}

.map-marker,
.map-cursor {
  padding: 0;
  border: 0;
  background: transparent center / contain no-repeat;
}

.map-marker {
  cursor: pointer;
}

.map-marker[data-kind='destination'] {
  z-index: 1;
}

.map-cursor {
  z-index: 2;
  pointer-events: none;
}

.map-credit {
  position: absolute;
  margin: 2px 10px;
  font:
    9px Quicksand_600SemiBold,
    sans-serif;
  pointer-events: none;
}
