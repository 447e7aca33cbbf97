import { captureRef } from 'react-native-view-shot';

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/** Stands for the system share sheet: a dialog with what the phone would hand to it. */
function openSheet({ imageUri, message }) {
  const dialog = createElement('dialog', {
    ariaLabel: 'System share sheet',
    style: 'margin-bottom: 16px; border: 0; border-radius: 24px; font: 15px Mukta-Regular',
  });
  dialog.append(
    createElement('img', {
      src: imageUri,
      alt: 'Shared image',
      style: 'display: block; margin: auto; max-width: 100%; max-height: 45vh',
    }),
    createElement('p', { textContent: message, style: 'white-space: pre-line' }),
    createElement('a', { href: imageUri, download: 'sarsarti.jpg', textContent: 'Save the image' }),
    createElement('button', {
      textContent: 'Done',
      style: 'float: right',
      onclick: () => dialog.close(),
    }),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => dialog.addEventListener('close', resolve)).then(() =>
    dialog.remove(),
  );
}

export const share = {
  captureView: (view) => captureRef(view, { format: 'jpg', quality: 0.9, result: 'data-uri' }),
  async downloadImage(url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`Download of ${url} returned status ${response.status}.`);
    return URL.createObjectURL(await response.blob());
  },
  openSheet,
};
