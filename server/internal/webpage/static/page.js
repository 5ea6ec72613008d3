'use strict';

// Progressive enhancement: every form also works without this script.

document.addEventListener('submit', event => {
  const form = event.target;
  if (form.method !== 'post') {
    return;
  }
  if (form.dataset.isSubmitting) {
    event.preventDefault();
    return;
  }
  form.dataset.isSubmitting = 'true';
  event.submitter?.setAttribute('aria-disabled', 'true');
});

const resetSubmittingForms = () => {
  document.querySelectorAll('[data-is-submitting]').forEach(form => {
    delete form.dataset.isSubmitting;
  });
  document.querySelectorAll('button[aria-disabled]').forEach(button => {
    button.removeAttribute('aria-disabled');
  });
};

// The back-forward cache restores a form in its submitting state.
window.addEventListener('pageshow', resetSubmittingForms);

const confirmDiscard = form => {
  const warnUnlessSubmitting = event => {
    if (!form.dataset.isSubmitting) {
      event.preventDefault();
      resetSubmittingForms();
    }
  };
  form.addEventListener('input', () =>
    window.addEventListener('beforeunload', warnUnlessSubmitting),
  );
};

document.querySelectorAll('[data-confirm-discard]').forEach(confirmDiscard);
