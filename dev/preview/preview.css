:root {
  background: #211d1d;
  color-scheme: dark;
}

/* A phone draws no focus ring; the app colours the field's border. */
input:focus {
  outline: none;
}

.alert {
  background: #2c2c2e;
  border: none;
  border-radius: 14px;
  font: 13px system-ui;
  padding: 0;
  text-align: center;
  width: 270px;
}

.alert::backdrop {
  background: rgb(0 0 0 / 55%);
}

.alert h2 {
  font-size: 17px;
  margin: 20px 16px 4px;
}

.alert p {
  margin: 0 16px 20px;
  white-space: pre-line;
}

.alert button {
  background: none;
  border: none;
  border-top: 1px solid #48484a;
  color: #409cff;
  font-size: 17px;
  min-height: 44px;
  width: 100%;
}

.alert button.destructive {
  color: #ff6961;
}

/* react-native-web ignores `thumbColor` on a switch that is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #f8f8f8 !important;
}
