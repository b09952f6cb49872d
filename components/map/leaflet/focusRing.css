/* An outline on the map itself would be painted under the states. */
.leaflet-container:focus-visible {
  outline: none;
}

.leaflet-container:focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1000;
  border: 2px solid;
  pointer-events: none;
}
