function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/** A modal dialog with the signature of `Alert.alert`, which does nothing in a browser. */
export function showAlert(title, message, buttons = [{ text: 'OK' }], options = {}) {
  const dialog = createElement('dialog', {
    className: 'alert',
    role: 'alertdialog',
    ariaLabel: title,
    oncancel: () => options.onDismiss?.(),
    onclose: () => dialog.remove(),
  });
  const buttonElements = buttons.map(({ text, style = 'default', onPress }) =>
    createElement('button', {
      textContent: text,
      className: style,
      onclick: () => {
        dialog.close();
        onPress?.();
      },
    }),
  );

  dialog.append(
    createElement('h2', { textContent: title }),
    createElement('p', { textContent: message }),
    ...buttonElements,
  );
  document.body.append(dialog);
  dialog.showModal();
}
