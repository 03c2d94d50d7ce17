import { guardUnsavedChanges } from './unsavedChanges.js';

const indexedElements = document.querySelectorAll('[data-index]');

function highlightObject(event) {
  const index = event.target.closest('[data-index]')?.dataset.index;
  if (index === undefined) return;
  for (const element of indexedElements) {
    element.classList.toggle('selected', element.dataset.index === index);
  }
}

// The Content-Security-Policy forbids style attributes in the HTML.
for (const marker of document.querySelectorAll('.marker')) {
  marker.style.left = `${marker.dataset.x * 100}%`;
  marker.style.top = `${marker.dataset.y * 100}%`;
}
document.addEventListener('pointerover', highlightObject);
document.addEventListener('focusin', highlightObject);
guardUnsavedChanges();
