html,
body,
.map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

/* Leaflet's default blend mode brightens the seams between opaque tiles. */
.map .leaflet-tile {
  mix-blend-mode: normal;
}

.attribution {
  position: fixed;
  z-index: 1000;
  bottom: calc(var(--inset-bottom, 0px) + 4px);
  left: 8px;
  max-width: calc(100% - 88px);
  margin: 0;
  padding: 1px 6px;
  border-radius: 6px;
  background: rgb(255 255 255 / 88%);
  color: #334155;
  font: 10px/1.5 sans-serif;
  pointer-events: none;
}

[data-color-scheme='dark'] .attribution {
  background: rgb(15 23 42 / 88%);
  color: #cbd5e1;
}

.marker-target {
  display: grid;
  place-items: center;
}

.marker {
  position: relative;
  display: grid;
  place-items: center;
  box-sizing: border-box;
  width: 34px;
  height: 34px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: currentcolor;
  box-shadow: 0 1px 4px rgb(15 23 42 / 45%);
}

.marker-base {
  border-radius: 9px;
}

.marker-selected {
  transform: scale(1.3);
  box-shadow:
    0 0 0 2.5px #2563eb,
    0 3px 8px rgb(15 23 42 / 50%);
}

.marker-type {
  width: 20px;
  height: 20px;
  fill: #fff;
}

.marker-status {
  position: absolute;
  top: -7px;
  right: -7px;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: #fff;
  box-shadow: 0 1px 2px rgb(15 23 42 / 40%);
  fill: none;
  stroke: currentcolor;
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.position {
  box-sizing: border-box;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #2563eb;
  box-shadow:
    0 0 0 8px rgb(59 130 246 / 25%),
    0 1px 4px rgb(15 23 42 / 45%);
}

.accuracy {
  fill: #3b82f6;
  fill-opacity: 0.12;
  stroke: #3b82f6;
  stroke-opacity: 0.35;
  stroke-width: 1;
}

.pin {
  display: block;
  fill: #2563eb;
  stroke: #fff;
  filter: drop-shadow(0 2px 2px rgb(15 23 42 / 45%));
}
