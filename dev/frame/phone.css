.phone {
  display: flex;
  min-width: 0;
}

.phone-screen {
  position: relative;
  flex: 1;
  min-width: 0;
  overflow: clip;
  contain: paint;
  background: #0a0b14;
}

.phone-app,
.lock-screen,
.permission-prompt {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/* A phone has no permanent scroll bars and no focus ring on its text fields. */
.phone-app * {
  scrollbar-width: none;
}

.phone-app :is(input, textarea) {
  outline: none;
}

.system-bars {
  position: absolute;
  inset: 0;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 7% 0 8%;
  font:
    15px Quicksand_700Bold,
    sans-serif;
}

.status-icons {
  display: flex;
  align-items: center;
  gap: 5px;
}

.home-indicator {
  position: absolute;
  bottom: 7px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.lock-screen {
  align-items: center;
  gap: 20px;
  padding: 56px 14px 40px;
  color: white;
  background: linear-gradient(165deg, #312e81, #0f1226 60%, #3b1d5e);
}

.lock-time {
  font-size: 76px;
}

.notifications {
  flex: 1;
  width: min(100%, 420px);
  margin: 0;
  padding: 0;
  overflow: hidden;
}

.notifications li {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 8px;
  padding: 12px 14px;
  border-radius: 20px;
  background: rgb(255 255 255 / 14%);
  font:
    15px/1.3 system-ui,
    sans-serif;
}

.notifications img {
  width: 38px;
  border-radius: 9px;
}

.notifications p {
  margin: 0;
}

.lock-screen button {
  padding: 13px 22px;
  border: 0;
  border-radius: 24px;
  color: inherit;
  background: rgb(255 255 255 / 16%);
  font: inherit;
  cursor: pointer;
}

.permission-prompt {
  align-items: center;
  justify-content: center;
  background: rgb(0 0 0 / 45%);
}

.permission-prompt > div {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  width: 250px;
  padding: 20px 16px 16px;
  border-radius: 28px;
  color: #111;
  background: #f2f2f7;
  font:
    600 16px/1.3 system-ui,
    sans-serif;
}

.permission-prompt p {
  grid-column: span 2;
  margin: 0 6px 10px;
}

.permission-prompt button {
  height: 44px;
  border: 0;
  border-radius: 22px;
  color: inherit;
  background: #dedee4;
  font: inherit;
  font-size: 15px;
  cursor: pointer;
}

.permission-prompt button:last-child {
  color: white;
  background: #0a66e0;
}
