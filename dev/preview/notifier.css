.notification {
  background: #48484a;
  border: none;
  border-radius: 18px;
  font: 13px/18px system-ui;
  inset: 8px 8px auto;
  margin: auto;
  padding: 12px 16px;
  position: fixed;
  text-align: left;
  white-space: pre-line;
  width: min(400px, 100% - 16px);
}

.notification::first-line {
  font-weight: bold;
}
