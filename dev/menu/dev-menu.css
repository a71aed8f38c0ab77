.dev-menu {
  position: fixed;
  bottom: 0;
  left: 0;
  z-index: 10000;
  color: #f2f6fb;
  font:
    13px Geist-Medium,
    sans-serif;
}
.dev-menu button {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.dev-menu > button {
  display: block;
  padding: 1px 8px;
  border-top-right-radius: 6px;
  background: #f5b83d;
  color: #0b0f15;
  font-size: 10px;
}
.dev-menu [role='menu'] {
  width: 300px;
  max-height: 80vh;
  margin: 8px;
  padding: 0 14px 14px;
  overflow-y: auto;
  border: 1px solid #f5b83d;
  border-radius: 12px;
  background: #141a23;
}
.dev-menu h2 {
  margin: 10px 0 2px;
  color: #93a0b2;
  font-size: 11px;
  font-weight: normal;
  text-transform: uppercase;
}
.dev-menu [role='menuitem'] {
  margin: 4px 4px 0 0;
  padding: 7px 10px;
  border-radius: 8px;
  background: #27313f;
}
