@import '../fonts.css';

:root {
  --top-inset: 54px;
  --bottom-inset: 34px;
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: light-dark(#f6f8fa, #061215);
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

#system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  font: 16px Figtree-Bold;
  pointer-events: none;
}

#system-bars > * {
  color: light-dark(#0e1b22, #e9f3f3);
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--top-inset);
  padding: 0 32px 0 44px;
}

.status-icons {
  display: flex;
  gap: 5px;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}
