/** Asks before the page is left while a form has `data-unsaved`, unless that form is submitted. */
export function guardUnsavedChanges() {
  let isSubmitting = false;
  document.addEventListener('submit', (event) => {
    const isSignOut = event.target.closest('header') !== null;
    isSubmitting = !isSignOut && event.submitter?.formMethod !== 'dialog';
  });
  window.addEventListener('beforeunload', (event) => {
    if (!isSubmitting && document.querySelector('form[data-unsaved]')) event.preventDefault();
  });
}
