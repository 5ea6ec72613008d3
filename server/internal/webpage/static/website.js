'use strict';

// Progressive enhancement for the business's website: every page also works without this script.

const POLL_INTERVAL_MS = 500;

const enableCopyButton = button => {
  const input = document.getElementById(button.dataset.copy);
  input.addEventListener('focus', () => input.select());
  // The clipboard is only available on HTTPS and localhost.
  button.hidden = !navigator.clipboard;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(input.value);
    button.querySelector('span').textContent = 'Copied';
  });
};

const selectOption = (select, value) => {
  if ([...select.options].some(option => option.value === value)) {
    select.value = value;
  }
};

const prefillRegion = form => {
  const { country, currency, timezone } = form.elements;
  const currencyByCountry = JSON.parse(form.dataset.prefillRegion);
  const selectCurrency = () =>
    selectOption(currency, currencyByCountry[country.value]);
  selectOption(country, new Intl.Locale(navigator.language).region);
  selectOption(timezone, Intl.DateTimeFormat().resolvedOptions().timeZone);
  selectCurrency();
  country.addEventListener('change', selectCurrency);
};

const pollProgress = async progress => {
  try {
    const response = await fetch(progress.dataset.progressUrl);
    const { isRunning, processedCount } = await response.json();
    if (!isRunning) {
      window.location.reload();
      return;
    }
    progress.value = processedCount;
    document.getElementById('processed-count').textContent =
      processedCount.toLocaleString('en');
  } catch (error) {
    console.warn('Progress request failed; retrying.', error);
  }
  setTimeout(pollProgress, POLL_INTERVAL_MS, progress);
};

// The import must match the preview, so a changed choice replaces Import with Update preview.
const trackMappingChanges = startButton => {
  const updateButton = document.getElementById('update-preview');
  updateButton.hidden = true;
  startButton.form.addEventListener('change', () => {
    startButton.remove();
    updateButton.hidden = false;
    updateButton.classList.remove('secondary');
  });
};

// The server refuses a large file too, but only after a slow upload.
const limitFileSize = input => {
  const { maxMegabytes } = input.dataset;
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > maxMegabytes * 2 ** 20;
    input.setCustomValidity(
      isTooLarge ? `That file is over the limit of ${maxMegabytes} MB.` : '',
    );
    input.reportValidity();
  });
};

document.querySelectorAll('[data-copy]').forEach(enableCopyButton);
document.querySelectorAll('[data-prefill-region]').forEach(prefillRegion);
document.querySelectorAll('[data-progress-url]').forEach(pollProgress);
document.querySelectorAll('#start-import').forEach(trackMappingChanges);
document.querySelectorAll('[data-max-megabytes]').forEach(limitFileSize);
