html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #070c24;
}
#root {
  display: flex;
}

.panel {
  position: fixed;
  right: 0;
  bottom: 0;
  max-height: 85vh;
  overflow: auto;
  padding: 4px 10px;
  border-top-left-radius: 10px;
  background: #111;
  color: #eee;
  font: 13px/1.7 system-ui;
  opacity: 0.55;
}
.panel[open] {
  opacity: 1;
}
.panel summary {
  cursor: pointer;
}
.panel a,
.panel label,
.panel button {
  display: block;
}
.panel a {
  color: #8fd3b8;
}
.error {
  padding: 16px;
  color: #eee;
  font: 16px system-ui;
}
