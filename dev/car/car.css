.car-screen {
  display: flex;
  flex-direction: column;
  width: 800px;
  height: 480px;
  overflow: hidden;
  background: #000;
  color: var(--car-foreground);
  font:
    500 18px -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  font-variant-numeric: tabular-nums;
  user-select: none;
}

:where(.car-screen button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.car-screen button:enabled:active {
  opacity: 0.7;
}

.car-surface {
  position: relative;
  flex: 1;
  overflow: hidden;
  border-radius: 0 0 16px 16px;
  background: var(--car-background);
}

.car-map,
.car-touch-area {
  position: absolute;
  inset: 0;
  isolation: isolate;
  cursor: grab;
  touch-action: none;
}

.car-system-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-left: 16px;
  color: #94a3b8;
  font-size: 14px;
}

.car-system-bar button {
  height: 44px;
  padding: 0 16px;
  color: #e2e8f0;
}

.car-actions,
.car-map-actions {
  position: absolute;
  right: 16px;
  display: flex;
  gap: 10px;
}

.car-actions {
  top: 14px;
}

.car-map-actions {
  bottom: 16px;
  flex-direction: column;
}

.car-button,
.car-estimate,
.car-menu {
  box-sizing: border-box;
  border: 1px solid var(--car-outline);
  background: var(--car-surface);
  box-shadow: 0 4px 16px var(--car-shadow);
}

.car-button {
  display: grid;
  place-items: center;
  min-width: 52px;
  height: 52px;
  border-radius: 26px;
  background: var(--car-surfaceInset);
  font-weight: 700;
}

.car-button:not(:has(img)) {
  padding: 0 24px;
}

.car-button[data-action='endRoute'] {
  color: var(--car-danger);
}

.car-maneuver,
.car-estimate,
.car-menu {
  position: absolute;
  left: 16px;
  width: 284px;
  overflow: hidden;
  border-radius: 16px;
}

.car-maneuver {
  top: 14px;
  background: var(--car-brandFill);
  box-shadow: 0 4px 16px var(--car-shadow);
  color: var(--car-onFill);
}

.car-step,
.car-lanes,
.car-following-step,
.car-row,
.car-menu header {
  display: flex;
  align-items: center;
  gap: 14px;
}

.car-step {
  padding: 16px;
  font-size: 20px;
}

.car-step strong {
  display: block;
  font-size: 32px;
}

.car-lanes,
.car-following-step {
  padding: 10px 16px;
  background: var(--car-brandFillStrong);
  font-size: 16px;
}

.car-lanes {
  justify-content: center;
}

.car-following-step span,
.car-row span,
.car-row:enabled small {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.car-estimate {
  bottom: 16px;
  padding: 10px 16px;
  color: var(--car-foregroundMuted);
}

.car-estimate strong {
  display: block;
  color: var(--car-foreground);
  font-size: 24px;
}

.car-menu {
  top: 14px;
  max-height: calc(100% - 30px);
  overflow-y: auto;
}

.car-menu header {
  gap: 0;
  font-size: 20px;
  font-weight: 700;
}

.car-back {
  display: grid;
  place-items: center;
  width: 62px;
  height: 56px;
}

.car-back::before {
  width: 10px;
  height: 10px;
  border: solid;
  border-width: 0 0 2.5px 2.5px;
  content: '';
  rotate: 45deg;
}

.car-row {
  width: 100%;
  min-height: 64px;
  padding: 8px 16px;
  border-top: 1px solid var(--car-outline);
  text-align: left;
}

.car-row small {
  display: block;
  color: var(--car-foregroundMuted);
  font-size: 14px;
  white-space: normal;
}
