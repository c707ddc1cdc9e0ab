.controls {
  --muted: #94a3b8;
  --inset: #1a1d2e;
  --outline: #262946;
  --accent: #4f46e5;
  flex: none;
  width: min(336px, 100vw - 28px);
  color: #e2e8f0;
  color-scheme: dark;
  font-size: 13px;
}

.controls-content {
  box-sizing: border-box;
  height: 100%;
  padding: 4px 20px;
  overflow-y: auto;
  border-inline: 1px solid var(--outline);
  background: #111320;
}

.controls section {
  padding: 14px 0;
  border-radius: 8px;
}

.controls section:focus {
  outline: 2px solid #818cf8;
  outline-offset: 6px;
}

.controls h2 {
  margin: 0 0 10px;
  font:
    16px Quicksand_700Bold,
    sans-serif;
}

.controls h3 {
  margin: 12px 0 6px;
  color: var(--muted);
  font: inherit;
  font-size: 12px;
}

.controls button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 7px;
  min-height: 34px;
  padding: 0 10px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  color: inherit;
  background: var(--inset);
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}

.controls button:hover {
  filter: brightness(1.25);
}

.controls button[aria-pressed='true'] {
  border-color: #6366f1;
  color: #c7d2fe;
  background: #25265c;
}

.controls .play-button {
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 50%;
  background: var(--accent);
}

.controls .link-button {
  margin: 8px auto 0;
  border: 0;
  color: #818cf8;
  background: none;
}

.transport,
.button-row {
  display: flex;
  align-items: center;
  gap: 6px;
}

.transport label {
  display: grid;
  flex: 1;
  margin: 0 6px;
  accent-color: #6366f1;
}

.transport input {
  width: 100%;
  margin: 4px 0 0;
}

.button-row button {
  flex: auto;
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.log {
  height: 66px;
  margin: 0;
  padding: 8px 12px;
  overflow-y: auto;
  border-radius: 10px;
  background: var(--inset);
  line-height: 1.35;
  list-style: none;
  scrollbar-width: thin;
}

.log li + li {
  margin-top: 5px;
}

.log summary {
  cursor: pointer;
}

.mail-body {
  margin: 6px 0;
  white-space: pre-wrap;
}

.muted {
  color: var(--muted);
}

.controls .controls-handle {
  display: none;
}

@media not ((min-width: 860px) and (min-height: 560px)) {
  .controls {
    position: fixed;
    inset: 0 auto 0 0;
    z-index: 1;
    translate: -100%;
    transition: translate 0.2s;
  }

  .controls-open {
    translate: 0;
  }

  .controls:not(.controls-open) .controls-content {
    display: none;
  }

  .controls .controls-handle {
    display: flex;
    position: absolute;
    top: 42%;
    left: 100%;
    width: 16px;
    height: 52px;
    padding: 0;
    border: 0;
    border-radius: 0 10px 10px 0;
    background: rgb(71 80 105 / 75%);
  }
}
