/* The defaults of React Native's views. */
body {
  margin: 0;
  font:
    14px Roboto,
    system-ui,
    sans-serif;
}
div,
span {
  position: relative;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  flex-shrink: 0;
  border: 0 solid;
  outline: 0 solid;
}
div {
  display: flex;
  flex-direction: column;
  align-content: flex-start;
}
svg {
  flex-shrink: 0;
}
#root {
  height: 100vh;
  overflow: hidden;
}
#root > *,
.KeyboardProvider {
  flex: 1;
}
.Text {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: hidden;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.Text .Text {
  display: inline;
}
.RCTScrollView {
  flex: 1 1 auto;
  overflow: hidden;
}
.ScrollContent > .View {
  display: contents;
}
.RNSScreen {
  position: absolute;
  inset: 0;
}
.Modal {
  position: fixed;
  inset: 0;
  z-index: 1;
}
.Map {
  flex: 1;
  background: center / cover;
}
.Map > * {
  position: absolute;
  translate: -50% -50%;
}
.RCTSwitch {
  width: 51px;
  height: 31px;
  padding: 2px;
  border-radius: 16px;
}
.RCTSwitch.true {
  align-items: flex-end;
}
.RCTSwitch::after {
  content: '';
  width: 27px;
  height: 27px;
  border-radius: 50%;
  background: currentColor;
}
.ActivityIndicator::after {
  content: '';
  align-self: center;
  width: 20px;
  height: 20px;
  border: 3px dotted gray;
  border-radius: 50%;
}
@font-face {
  font-family: Menlo;
  src: local('Menlo'), local('DejaVu Sans Mono');
}
