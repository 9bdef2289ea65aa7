body {
  display: flex;
  justify-content: center;
  gap: 32px;
  margin: 0;
  padding: 16px;
  background: #e3e2d9;
  color: #17211b;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#phone {
  flex: none;
  width: 390px;
  height: clamp(640px, 100vh - 48px, 844px);
  border: 8px solid #17211b;
  border-radius: 52px;
  background: #faf9f5;
}

#panel {
  display: grid;
  align-content: start;
  gap: 12px;
  width: 370px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #faf9f5;
}

h2,
p {
  margin: 0;
  overflow-wrap: anywhere;
}

h2 {
  font-size: 15px;
}

small {
  display: block;
  color: #5b665f;
  font-size: 13px;
}

label,
.button-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}

select,
button {
  padding: 4px 10px;
  border: 1px solid #e3e2d9;
  border-radius: 999px;
  background: #fff;
  color: inherit;
  font: inherit;
}

button {
  flex: 1 1 auto;
  padding-block: 8px;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

button.primary {
  background: #1f4d36;
  color: #fff;
}

button:disabled {
  opacity: 0.4;
  cursor: default;
}

input,
progress {
  accent-color: #1f4d36;
}

progress {
  width: 100%;
}
