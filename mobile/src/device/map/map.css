.property-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--map-abroad);
  font-family: DMSans_600SemiBold, system-ui, sans-serif;
}
.map-country {
  fill: var(--map-land);
  fill-opacity: 1;
  stroke: var(--line-strong);
  stroke-width: 1.5;
}
.map-area {
  fill: var(--action);
  fill-opacity: 0.18;
  stroke: var(--action);
  stroke-width: 1.5;
}
.map-name,
.map-pill {
  position: absolute;
  transform: translate(-50%, -50%);
  white-space: nowrap;
  font-size: 12px;
}
.map-name {
  transform: translate(-50%, -3px);
  color: var(--ink-soft);
  text-align: center;
}
.map-name::before {
  content: '';
  display: block;
  width: 5px;
  height: 5px;
  margin: 0 auto;
  border-radius: 50%;
  background: var(--line-strong);
}
.map-name.major {
  color: var(--ink);
  font-size: 13px;
}
.map-pill {
  top: 50%;
  left: 50%;
  padding: 3px 8px;
  border: 1.5px solid var(--on-fill);
  border-radius: 99px;
  background: var(--action);
  color: var(--on-fill);
}
.map-pill.selected {
  background: var(--brand);
}
.map-pin {
  position: absolute;
  left: 0;
  top: -18px;
  width: 26px;
  height: 26px;
  border: 8px solid var(--brand);
  border-radius: 50% 50% 50% 0;
  background: var(--on-fill);
  transform: rotate(-45deg);
  box-shadow: 0 0 0 2px var(--on-fill);
}
.property-map .leaflet-bar,
.property-map .leaflet-control-attribution,
.property-map .leaflet-control-scale-line {
  border-color: var(--line);
  background: var(--surface);
  color: var(--ink-soft);
  text-shadow: none;
}
.property-map.leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--line);
  background: var(--surface);
  color: var(--ink);
  line-height: 44px;
}
