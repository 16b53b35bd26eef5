.system {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 0 8px 8px;
  overflow-y: auto;
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
  pointer-events: none;
}

.system[data-pulled='true'] {
  background: rgb(0 0 0 / 45%);
  backdrop-filter: blur(6px);
  pointer-events: auto;
}

.system button {
  border: 0;
  font: inherit;
  cursor: pointer;
  pointer-events: auto;
}

.system .system-tab {
  padding: 0 12px;
  border-radius: 0 0 10px 10px;
  background: #334155;
  color: #fff;
  font-size: 11px;
}

.system-card,
.system-clear {
  margin-top: 8px;
  padding: 12px 16px;
  border-radius: 20px;
  background: Canvas;
  color: CanvasText;
}

.system-card {
  display: grid;
  gap: 2px;
  box-sizing: border-box;
  width: 100%;
  box-shadow: 0 4px 20px rgb(0 0 0 / 30%);
  text-align: start;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.system-notch,
.system-home-bar,
.system-keyboard {
  position: fixed;
  inset: auto 0 0;
  display: grid;
  place-content: center;
  width: 100%;
  pointer-events: auto;
}

.system-notch {
  inset: 0 0 auto;
  z-index: -1;
}

.system-notch::before,
.system-home-bar::before {
  content: '';
  width: 120px;
  height: 5px;
  border-radius: 16px;
  background: GrayText;
}

.system-notch::before {
  height: 28px;
}

.system-keyboard {
  background: light-dark(#d1d5db, #374151);
  color: CanvasText;
}
