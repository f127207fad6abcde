@font-face {
  font-family: 'RobotoSlab-Regular';
  src: url('/regular.ttf');
}

@font-face {
  font-family: 'RobotoSlab-Bold';
  src: url('/bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('/icons.ttf');
}

body {
  margin: 0;
  background: #e4e7eb;
  color: #1f1f1f;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

#phone {
  position: relative;
  height: 100dvh;
  overflow: hidden;
}

#app {
  display: flex;
  height: 100%;
}

/* On a phone, a text box of several lines grows with its text. */
#app textarea {
  field-sizing: content;
}

#alert {
  position: absolute;
  inset: 8px 8px auto;
  filter: drop-shadow(0 4px 12px #0008);
}

#controls {
  box-sizing: border-box;
  padding: 16px;
}

#controls h2 {
  margin: 16px 0 6px;
  font-size: 15px;
}

#controls p,
#controls ol {
  margin: 4px 0;
  overflow-wrap: anywhere;
}

#controls label {
  display: block;
  margin: 3px 0;
}

#controls button,
.alert button {
  margin: 4px 6px 0 0;
  padding: 6px 10px;
  font: inherit;
}

.alert {
  margin-bottom: 6px;
  padding: 10px 14px;
  border-radius: 12px;
  background: #fff;
  white-space: pre-line;
}

.picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 64px;
  padding: 8px 12px;
  font: 28px 'RobotoSlab-Regular';
}

/* With room to spare, the app sits in a phone-sized frame with the controls beside it. */
@media (min-width: 780px) {
  body {
    display: flex;
    justify-content: center;
    align-items: center;
    gap: 24px;
    height: 100vh;
  }

  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 32px);
    border: 8px solid #1f1f1f;
    border-radius: 24px;
  }

  #controls {
    width: 380px;
    height: 100vh;
    overflow-y: auto;
  }
}
